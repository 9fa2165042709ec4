// Sends one ticket over its own TCP connection. A write succeeds as soon as the phone has buffered it, so the
// printer's status is requested before the ticket, to find it ready, and after, to confirm that it arrived.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const DEFAULT_TIMEOUT_MS = 5000
// DLE EOT 1. The reply is one byte, whose offline bit is set when the paper is out or the cover is open.
const STATUS_REQUEST = Uint8Array.of(0x10, 0x04, 0x01)
const OFFLINE_BIT = 0x08
const TIMED_OUT = Symbol('timedOut')

function createUnreachableError (message) {
  return createCodedError({ code: ERROR_CODES.PRINTER_UNREACHABLE, message })
}

/** Wraps a socket in promises. Each step rejects on a socket error, a disconnection or timeoutMs. */
function createConnection ({ printerSocket, host, port, timeoutMs }) {
  const socket = printerSocket.createConnection({ host, port, connectTimeout: timeoutMs })
  const failure = new Promise((resolve, reject) => {
    socket.on('error', (error) => reject(createUnreachableError(`Socket error: ${error.message}`)))
    socket.on('close', () => reject(createUnreachableError('The socket closed before the ticket was confirmed')))
  })

  async function runStep ({ name, isOptional = false, startStep }) {
    let timer
    const timeout = new Promise((resolve) => { timer = setTimeout(resolve, timeoutMs, TIMED_OUT) })
    const result = await Promise.race([new Promise(startStep), failure, timeout]).finally(() => clearTimeout(timer))
    if (result !== TIMED_OUT) return result
    if (isOptional) return null
    throw createUnreachableError(`step=${name} exceeded timeoutMs=${timeoutMs}`)
  }

  function writeToSocket (bytes, onWritten) {
    // react-native-tcp-socket throws on a destroyed socket. That and a write error both reach `failure` as events.
    if (!socket.destroyed) socket.write(bytes, undefined, (error) => { if (!error) onWritten?.() })
  }

  function requestStatus (onStatus) {
    socket.once('data', (data) => onStatus(data[0]))
    writeToSocket(STATUS_REQUEST)
  }

  return {
    waitUntilConnected: () => runStep({ name: 'connect', startStep: (resolve) => socket.once('connect', resolve) }),
    writeBytes: (bytes) => runStep({ name: 'write', startStep: (resolve) => writeToSocket(bytes, resolve) }),
    fetchStatus: ({ isOptional }) => runStep({ name: 'status', isOptional, startStep: requestStatus }),
    closeSocket: () => socket.destroy()
  }
}

function assertOnline (status) {
  if (status & OFFLINE_BIT) throw createCodedError({ code: ERROR_CODES.PRINTER_NOT_READY, message: `status=${status} has the offline bit` })
}

/**
 * printer is `{ host, port, hasStatusReplies }`. Some print servers never reply, so hasStatusReplies is null while
 * pairing; the result, `{ hasStatusReplies }`, says what was found.
 */
export async function sendToPrinter ({ printerSocket, printer, bytes, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const connection = createConnection({ printerSocket, host: printer.host, port: printer.port, timeoutMs })
  try {
    await connection.waitUntilConnected()
    const status = printer.hasStatusReplies === false ? null : await connection.fetchStatus({ isOptional: !printer.hasStatusReplies })
    const hasStatusReplies = status !== null
    if (hasStatusReplies) assertOnline(status)
    await connection.writeBytes(bytes)
    if (hasStatusReplies) assertOnline(await connection.fetchStatus({ isOptional: false }))
    return { hasStatusReplies }
  } finally {
    connection.closeSocket()
  }
}
