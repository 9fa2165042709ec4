// The stored form of a guest. Their first cue or message creates it.

import { getNextRateUsage } from '#functions/common/rate-limit.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const GUEST_DEFAULTS = {
  badges: [],
  sessionId: null,
  cueCountSession: 0,
  isMuted: false,
  cueCount: 0,
  playedCount: 0,
  heartCount: 0,
  lastMessageAt: null,
  lastMessageText: null,
  lastMessageFrom: null,
  boothUnreadCount: 0,
  rateUsages: {}
}

/**
 * Returns the document of a guest who sends one more request under rateLimit, with the profile in input. Throws when
 * booth is null, the guest is muted or the limit is reached. storedGuest is null on their first request.
 */
export function getRequestingGuest ({ booth, storedGuest, input, rateLimit, nowMs }) {
  if (!booth) throw createCodedError({ code: ERROR_CODES.BOOTH_NOT_FOUND, message: `boothId=${input.boothId} does not exist` })

  const { id, ...guest } = { ...GUEST_DEFAULTS, ...storedGuest }
  if (guest.isMuted) throw createCodedError({ code: ERROR_CODES.GUEST_MUTED, message: `guestId=${id} is muted in boothId=${booth.id}` })

  const rateUsage = getNextRateUsage({ usage: guest.rateUsages[rateLimit.name], limit: rateLimit, nowMs })
  return {
    ...guest,
    boothId: booth.id,
    nickname: input.nickname,
    language: input.language ?? guest.language ?? booth.language,
    lastSeen: new Date(nowMs),
    lastMessageAt: guest.lastMessageAt === null ? null : new Date(guest.lastMessageAt),
    rateUsages: { ...guest.rateUsages, [rateLimit.name]: rateUsage }
  }
}

/** `cueCountSession` belongs to the guest's `sessionId`, so a new session resets every cap without a write. */
export function getSessionCueCount ({ guest, sessionId }) {
  return guest.sessionId === sessionId ? guest.cueCountSession : 0
}

export function assertGuestExists ({ guest, guestId }) {
  if (!guest) throw createCodedError({ code: ERROR_CODES.GUEST_NOT_FOUND, message: `guestId=${guestId} does not exist` })
}
