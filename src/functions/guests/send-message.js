// Messages between a guest and the booth. The guest's document holds the thread's summary, which the inbox lists.

import { fetchDocuments } from '#functions/common/documents.js'
import { runBoothTransaction } from '#functions/sessions/booth-transaction.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { assertGuestExists, getRequestingGuest } from './guest-document.js'

export const MESSAGE_RATE_LIMIT = { name: 'messages', maxCount: 20, windowMs: 60_000 }

/** A message id that is already stored must come from a retry by the same sender. */
function assertSameSender ({ storedMessage, guestId, from }) {
  if (storedMessage.guestId === guestId && storedMessage.from === from) return
  throw createCodedError({ code: ERROR_CODES.ID_CONFLICT, message: `messageId=${storedMessage.id} belongs to another sender` })
}

function writeMessage ({ scope, input, guestId, from, guestChanges }) {
  const { transaction, refs, nowMs } = scope
  const { messageId, text } = input
  const createdAt = new Date(nowMs)
  const threadSummary = { lastMessageAt: createdAt, lastMessageText: text, lastMessageFrom: from }
  transaction.create(refs.messages.doc(messageId), { boothId: refs.booth.id, guestId, from, text, cueId: null, createdAt })
  transaction.set(refs.guests.doc(guestId), { ...guestChanges, ...threadSummary }, { merge: true })
}

export function sendGuestMessage ({ context, caller, input }) {
  const sender = { guestId: caller.uid, from: 'guest' }
  return runBoothTransaction({ context, boothId: input.boothId }, async (scope) => {
    const { transaction, refs, nowMs } = scope
    const [booth, storedGuest, storedMessage] = await fetchDocuments(transaction, [
      refs.booth, refs.guests.doc(caller.uid), refs.messages.doc(input.messageId)
    ])
    if (storedMessage) return assertSameSender({ storedMessage, ...sender })

    const guest = getRequestingGuest({ booth, storedGuest, input, rateLimit: MESSAGE_RATE_LIMIT, nowMs })
    writeMessage({ scope, input, ...sender, guestChanges: { ...guest, boothUnreadCount: guest.boothUnreadCount + 1 } })
  })
}

export function sendBoothMessage ({ context, caller, input }) {
  const { guestId, messageId } = input
  const sender = { guestId, from: 'booth' }
  return runBoothTransaction({ context, boothId: caller.boothId }, async (scope) => {
    const { transaction, refs } = scope
    const [guest, storedMessage] = await fetchDocuments(transaction, [refs.guests.doc(guestId), refs.messages.doc(messageId)])
    if (storedMessage) return assertSameSender({ storedMessage, ...sender })

    assertGuestExists({ guest, guestId })
    writeMessage({ scope, input, ...sender, guestChanges: { boothUnreadCount: 0 } })
  })
}
