import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { MESSAGE_RATE_LIMIT } from '#functions/guests/send-message.js'
import { getBoothRefs } from '#functions/sessions/booth-transaction.js'
import { context, createGuestClient, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createBoothWithCues, cueRecord } from '#test/support/cues.js'

/** Returns a booth in which a guest has sent one message. */
async function createThread () {
  const booth = await createBoothWithCues()
  const { boothId } = booth
  const guestClient = createGuestClient()
  const sendMessage = (input) => guestClient.sendGuestMessage({ boothId, messageId: randomUUID(), text: 'Hello', nickname: '민아', language: 'ko', ...input })
  await sendMessage({ messageId: 'first' })
  return { ...booth, guestClient, guestId: guestClient.uid, sendMessage, fetchGuest: () => fetchBoothDocument(boothId, 'guests', guestClient.uid) }
}

test('sendGuestMessage stores the message in the thread of its sender', async () => {
  const { boothId, guestId } = await createThread()

  expect(await fetchBoothCollection(boothId, 'messages')).toMatchObject([{ guestId, from: 'guest', text: 'Hello' }])
})

test('each guest message updates the thread summary', async () => {
  const { sendMessage, fetchGuest } = await createThread()

  await sendMessage({ text: 'Side B please' })

  expect(await fetchGuest()).toMatchObject({ nickname: '민아', language: 'ko', lastMessageText: 'Side B please', lastMessageFrom: 'guest', boothUnreadCount: 2 })
})

test('a thread stays in the inbox query after its guest cues a record', async () => {
  const { boothId, recordIds, guestClient } = await createThread()

  await cueRecord({ boothId, recordId: recordIds[0], guestClient })

  const threads = await getBoothRefs({ context, boothId }).guests.where('lastMessageAt', '>', new Date(0)).get()
  expect(threads.docs.map((thread) => thread.data())).toMatchObject([{ language: 'ko', lastMessageText: 'Hello', boothUnreadCount: 1 }])
})

test('sendBoothMessage answers the thread, which leaves it read', async () => {
  const { boothId, ownerClient, guestId, fetchGuest } = await createThread()

  await ownerClient.sendBoothMessage({ messageId: 'answer', guestId, text: 'Coming up' })

  expect(await fetchBoothDocument(boothId, 'messages', 'answer')).toMatchObject({ guestId, from: 'booth', text: 'Coming up' })
  expect(await fetchGuest()).toMatchObject({ lastMessageText: 'Coming up', lastMessageFrom: 'booth', boothUnreadCount: 0 })
})

test('markThreadRead clears boothUnreadCount', async () => {
  const { ownerClient, guestId, fetchGuest } = await createThread()

  await ownerClient.markThreadRead({ guestId })

  expect(await fetchGuest()).toMatchObject({ boothUnreadCount: 0 })
})

test.each(['sendBoothMessage', 'markThreadRead', 'setGuestMuted'])('%s rejects an unknown guestId with GUEST_NOT_FOUND', async (functionName) => {
  const { ownerClient } = await createBoothWithCues()

  const request = ownerClient[functionName]({ guestId: 'unknown', messageId: 'answer', text: 'Hello', isMuted: true })

  await expect(request).rejects.toMatchObject({ details: { code: 'GUEST_NOT_FOUND' } })
})

test('a messageId of another sender is rejected with ID_CONFLICT', async () => {
  const { ownerClient, guestId } = await createThread()

  await expect(ownerClient.sendBoothMessage({ messageId: 'first', guestId, text: 'Hello' })).rejects.toMatchObject({ details: { code: 'ID_CONFLICT' } })
})

test.each([['blank text', ' \n'], ['281 characters', 'm'.repeat(281)]])('sendGuestMessage rejects %s with INVALID_INPUT', async (_, text) => {
  const { sendMessage } = await createThread()

  await expect(sendMessage({ text })).rejects.toMatchObject({ details: { code: 'INVALID_INPUT' } })
})

test('sendGuestMessage rejects with RATE_LIMITED after maxCount messages', async () => {
  const { sendMessage } = await createThread()
  for (let messageCount = 1; messageCount < MESSAGE_RATE_LIMIT.maxCount; messageCount++) await sendMessage()

  await expect(sendMessage()).rejects.toMatchObject({ details: { code: 'RATE_LIMITED', retryAfterMs: expect.any(Number) } })
})
