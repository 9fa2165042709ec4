// Starts a session: when the window opens, or on a cue or a play while none is active.

import { commitIfUnchanged } from '#functions/common/conditional-write.js'

import { getBoothRefs, runBoothTransaction } from './booth-transaction.js'

export const SESSION_IDLE_TIMEOUT_MS = 6 * 60 * 60 * 1000

/** Returned from a runSessionTransaction callback that has written nothing because no session is active. */
export const SESSION_REQUIRED = Symbol('SESSION_REQUIRED')

/** Adds a new session to writer, a transaction or a batch. Returns the id to store as `activeSessionId`. */
export function writeNewSession ({ writer, refs, nowMs }) {
  const sessionRef = refs.sessions.doc()
  writer.create(sessionRef, {
    boothId: refs.booth.id,
    startedAt: new Date(nowMs),
    endedAt: null,
    idleCheckAt: new Date(nowMs + SESSION_IDLE_TIMEOUT_MS),
    nowPlayingCueId: null,
    summary: null
  })
  writer.set(refs.playback, { sessionId: sessionRef.id, nowPlaying: null, heartCount: 0, playedCues: [] })
  return sessionRef.id
}

async function startSessionIfAbsent ({ context, boothId }) {
  const refs = getBoothRefs({ context, boothId })
  const snapshot = await refs.booth.get()
  if (!snapshot.exists || snapshot.get('activeSessionId')) return

  const batch = context.firestore.batch()
  const activeSessionId = writeNewSession({ writer: batch, refs, nowMs: context.getNowMs() })
  await commitIfUnchanged({ batch, snapshot, fields: { activeSessionId } })
}

/**
 * Like runBoothTransaction, but starts a session and runs again when updateSession returns SESSION_REQUIRED. The start
 * is a separate commit, so that a cue's own transaction never writes the booth document, which every cue locks.
 */
export async function runSessionTransaction ({ context, boothId }, updateSession) {
  while (await runBoothTransaction({ context, boothId }, updateSession) === SESSION_REQUIRED) {
    await startSessionIfAbsent({ context, boothId })
  }
}
