// Plays demo nights through the real callables, so that sessions, badges and statistics agree.

import { randomUUID } from 'node:crypto'

import { createLocalGuestClient } from '#dev/functions/local-clients.js'
import { getBoothPath } from '#shared/documents/paths.js'

const MINUTE_MS = 60_000
const DAY_MS = 24 * 60 * MINUTE_MS
const PAST_NIGHT_AGES_IN_DAYS = [70, 42, 35, 14, 7, 1]
const PAST_NIGHT_CUE_COUNT = 5
const PLAYED_TONIGHT_COUNT = 5
// A prime step walks the whole crate and mixes its genres.
const RECORD_INDEX_STEP = 13

const GUESTS = [
  { nickname: 'table 4', language: 'en', note: 'We heard this on our first trip to Tokyo and have been hunting for a copy ever since. Ten years married tonight, so any track will do.' },
  { nickname: '구석자리', language: 'ko', note: '비 오는 날엔 이 노래죠.' },
  { nickname: 'night owl', language: 'en', note: 'Loud, please.' },
  { nickname: 'カウンター', language: 'ja', note: '父がよく聴いていた一枚です。' },
  { nickname: 'window seat', language: 'en', note: null },
  { nickname: 'Mina', language: 'en', note: null }
]

async function cueDemoRecord ({ night, cueIndex }) {
  const { boothId, records, guests } = night
  const { client, ...guestFields } = guests[cueIndex % guests.length]
  const { recordId, fields } = records[cueIndex * RECORD_INDEX_STEP % records.length]
  const cueId = randomUUID()
  await client.createCue({ boothId, cueId, recordId, trackPosition: fields.tracks?.[cueIndex % 2]?.position, ...guestFields })
  return cueId
}

async function playDemoRecord ({ night, cueIndex }) {
  const cueId = await cueDemoRecord({ night, cueIndex })
  await night.ownerClient.playCue({ cueId })
  const listeners = night.guests.slice(cueIndex % 4)
  await Promise.all(listeners.map(({ client }) => client.heartCue({ boothId: night.boothId, cueId })))
}

async function seedPastNight ({ night, clock, nightIndex }) {
  clock.setNowMs(Date.now() - PAST_NIGHT_AGES_IN_DAYS[nightIndex] * DAY_MS)
  await night.ownerClient.setWindowState({ windowState: 'open' })
  for (let index = 0; index < PAST_NIGHT_CUE_COUNT; index++) {
    await playDemoRecord({ night, cueIndex: index * (nightIndex % 3 + 1) })
    clock.advanceByMs((25 + nightIndex * 7) * MINUTE_MS)
  }
  const boothSnapshot = await night.boothRef.get()
  await night.ownerClient.endSession({ sessionId: boothSnapshot.get('activeSessionId') })
}

async function seedActiveNight ({ night, clock }) {
  const { boothId, guests, ownerClient } = night
  for (let cueIndex = 0; cueIndex < PLAYED_TONIGHT_COUNT; cueIndex++) {
    clock.setNowMs(Date.now() - (PLAYED_TONIGHT_COUNT - 1 - cueIndex) * 6 * MINUTE_MS)
    if (cueIndex === 0) await ownerClient.setWindowState({ windowState: 'open' })
    await playDemoRecord({ night, cueIndex })
  }
  for (const guestIndex of guests.keys()) await cueDemoRecord({ night, cueIndex: guests.length + guestIndex })

  for (const [{ client, nickname, language }, text] of [[guests[1], '혹시 김현식 음반도 있나요?'], [guests[4], 'What speakers are those? They sound incredible.']]) {
    await client.sendGuestMessage({ boothId, messageId: randomUUID(), text, nickname, language })
  }
}

/** Plays several past nights, then leaves one in progress. clock is the backend's adjustable clock. */
export async function seedNights ({ backend, clock, booth, records }) {
  const guests = GUESTS.map((guest) => ({ ...guest, client: createLocalGuestClient({ backend }) }))
  const night = { ...booth, records, guests, boothRef: backend.context.firestore.doc(getBoothPath(booth.boothId)) }
  await night.boothRef.update({ capPerGuest: 3 })

  for (const nightIndex of PAST_NIGHT_AGES_IN_DAYS.keys()) await seedPastNight({ night, clock, nightIndex })
  await seedActiveNight({ night, clock })
}
