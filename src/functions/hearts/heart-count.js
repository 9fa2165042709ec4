// The public heart count in playback/current. Each update costs one read per listening guest, so it is throttled: the
// first heart schedules one trailing update, which also counts every heart that arrives before it.

import { setTimeout as waitForTimeout } from 'node:timers/promises'

import { commitIfUnchanged } from '#functions/common/conditional-write.js'
import { fetchDocumentCount } from '#functions/common/document-count.js'
import { getBoothRefs } from '#functions/sessions/booth-transaction.js'

// The delay grows with the session's guest count, which holds listener reads per second about constant.
const DELAY_PER_GUEST_MS = 500
export const MAX_HEART_COUNT_DELAY_MS = 60_000

/** Returns the delay after which the caller must publish the count, or null when an update is pending or not needed. */
export async function scheduleHeartCountUpdate ({ context, boothId, cueId }) {
  const refs = getBoothRefs({ context, boothId })
  const [playbackSnapshot, throttleSnapshot] = await context.firestore.getAll(refs.playback, refs.heartCountThrottle, {
    fieldMask: ['sessionId', 'nowPlaying.cueId', 'publishAtMs']
  })
  const isUpdatePending = throttleSnapshot.get('publishAtMs') > context.getNowMs()
  if (isUpdatePending || playbackSnapshot.get('nowPlaying.cueId') !== cueId) return null

  const guestCount = await fetchDocumentCount(refs.guests.where('sessionId', '==', playbackSnapshot.get('sessionId')))
  const delayMs = Math.min(MAX_HEART_COUNT_DELAY_MS, (guestCount + 1) * DELAY_PER_GUEST_MS)
  const fields = { publishAtMs: context.getNowMs() + delayMs }
  return await commitIfUnchanged({ batch: context.firestore.batch(), snapshot: throttleSnapshot, fields }) ? delayMs : null
}

/**
 * Stores the number of heart documents of the cue now playing, so a repeated call changes nothing. It holds no lock,
 * which would make Play and new hearts wait for the count.
 */
export async function publishHeartCount ({ context, boothId }) {
  const refs = getBoothRefs({ context, boothId })
  const snapshot = await refs.playback.get()
  const cueId = snapshot.get('nowPlaying.cueId')
  if (!cueId) return

  const heartCount = await fetchDocumentCount(refs.getHearts(cueId))
  if (heartCount === snapshot.get('heartCount')) return
  const isCommitted = await commitIfUnchanged({ batch: context.firestore.batch(), snapshot, fields: { heartCount } })
  if (!isCommitted) await publishHeartCount({ context, boothId })
}

/** Trigger for each new heart. */
export async function updateHeartCount ({ context, params }) {
  const { boothId, cueId } = params
  const delayMs = await scheduleHeartCountUpdate({ context, boothId, cueId })
  if (delayMs === null) return

  await waitForTimeout(delayMs)
  await publishHeartCount({ context, boothId })
}
