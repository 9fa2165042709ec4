import { once } from 'node:events'
import net from 'node:net'

import { expect, onTestFinished, test } from 'vitest'

import { sendToPrinter } from '#booth/printer/send-to-printer.js'

const HOST = '127.0.0.1'
const TICKET = 'ticket'.repeat(10_000)
const STATUS_REQUEST = '\x10\x04\x01'
const READY_STATUS = Buffer.of(0x16)
const OFFLINE_STATUS = Buffer.of(0x1e)
const SHORT_TIMEOUT_MS = 500
const UNREACHABLE = { details: { code: 'PRINTER_UNREACHABLE' } }
const NOT_READY = { details: { code: 'PRINTER_NOT_READY' } }

const replyReady = (socket) => socket.write(READY_STATUS)
const replyOffline = (socket) => socket.write(OFFLINE_STATUS)

/** Starts a TCP printer that handles its nth status request with statusHandlers[n], and ignores any further one. */
async function startPrinter (statusHandlers) {
  const server = net.createServer().listen(0, HOST)
  await once(server, 'listening')
  onTestFinished(() => { server.close() })

  const printedText = once(server, 'connection').then(async ([socket]) => {
    let receivedText = ''
    socket.on('data', (chunk) => {
      receivedText += chunk
      if (receivedText.endsWith(STATUS_REQUEST)) statusHandlers.shift()?.(socket)
    })
    await once(socket, 'close')
    return receivedText.replaceAll(STATUS_REQUEST, '')
  })
  return { server, port: server.address().port, printedText }
}

function sendTicket ({ port, hasStatusReplies = true, timeoutMs }) {
  return sendToPrinter({ printerSocket: net, printer: { host: HOST, port, hasStatusReplies }, bytes: Buffer.from(TICKET), timeoutMs })
}

test('a ready printer receives the whole ticket, once', async () => {
  const { port, printedText } = await startPrinter([replyReady, replyReady])

  await sendTicket({ port })

  expect(await printedText).toBe(TICKET)
})

test('a refused connection rejects with PRINTER_UNREACHABLE', async () => {
  const { server, port } = await startPrinter([])
  await once(server.close(), 'close')

  await expect(sendTicket({ port })).rejects.toMatchObject(UNREACHABLE)
})

test('a printer that accepts and stalls is not sent the ticket, so that a reprint cannot double it', async () => {
  const { port, printedText } = await startPrinter([])

  await expect(sendTicket({ port, timeoutMs: SHORT_TIMEOUT_MS })).rejects.toMatchObject(UNREACHABLE)

  expect(await printedText).toBe('')
})

test.each([
  ['stalls', () => {}],
  ['closes the connection', (socket) => socket.end()],
  ['resets the connection', (socket) => socket.resetAndDestroy()]
])('a printer that %s before it confirms the ticket rejects with PRINTER_UNREACHABLE', async (behavior, handleStatusRequest) => {
  const { port } = await startPrinter([replyReady, handleStatusRequest])

  await expect(sendTicket({ port, timeoutMs: SHORT_TIMEOUT_MS })).rejects.toMatchObject(UNREACHABLE)
})

test('a printer with no paper is not sent the ticket', async () => {
  const { port, printedText } = await startPrinter([replyOffline])

  await expect(sendTicket({ port })).rejects.toMatchObject(NOT_READY)

  expect(await printedText).toBe('')
})

test('running out of paper during the ticket rejects with PRINTER_NOT_READY', async () => {
  const { port } = await startPrinter([replyReady, replyOffline])

  await expect(sendTicket({ port })).rejects.toMatchObject(NOT_READY)
})

test.each([
  [true, [replyReady, replyReady]],
  [false, []]
])('pairing finds hasStatusReplies=%s', async (hasStatusReplies, statusHandlers) => {
  const { port } = await startPrinter(statusHandlers)

  expect(await sendTicket({ port, hasStatusReplies: null, timeoutMs: SHORT_TIMEOUT_MS })).toEqual({ hasStatusReplies })
})

test('a printer that never replies to status requests still receives the ticket', async () => {
  const { port, printedText } = await startPrinter([])

  await sendTicket({ port, hasStatusReplies: false })

  expect(await printedText).toBe(TICKET)
})
