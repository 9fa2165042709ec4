// The demo booths of `npm run dev`, and their test logins.

import { host } from '#dev/environment.js'
import { createLocalBooth } from '#dev/functions/local-booth.js'
import { TEST_PASSWORD } from '#dev/functions/local-clients.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { getGuestUrl } from '#shared/guest-url.js'
import { PLAN_LIMITS } from '#shared/plans/plans.js'

import { fetchDemoAlbums, seedCrate, TYPE_IN_ALBUM } from './seed-crate.js'
import { seedNights } from './seed-nights.js'

const DJ_RECORD_COUNT = 24

async function seedBooth ({ backend, albums, ...boothOptions }) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  const booth = await createLocalBooth({ backend, timeZone, ...boothOptions })
  return { booth, records: await seedCrate({ context: backend.context, boothId: booth.boothId, albums }) }
}

function formatInstructions ({ ports, qrSlug }) {
  const guestUrl = getGuestUrl({ guestBaseUrl: `http://${host}:${ports.guest}`, qrSlug })
  return `
Cueslip is running.

  Booth app    http://${host}:${ports.metro}/preview.html
  Guest page   ${guestUrl}
  TV display   ${guestUrl}/display

Test logins, all with the password ${TEST_PASSWORD}

  owner@cueslip.test   Pro venue with a night in progress
  staff@cueslip.test   Staff of that venue
  free@cueslip.test    Free booth at its record limit
  dj@cueslip.test      Pro DJ booth

Lookups use a small local catalog. Try typing in ${TYPE_IN_ALBUM.artist}, ${TYPE_IN_ALBUM.title}.
Press Ctrl-C to stop.
`
}

/** Does nothing when the emulators already hold a booth, as they do after the dev server reloads. */
export async function seedDemo ({ backend, clock, ports }) {
  const boothsSnapshot = await backend.context.firestore.collection('booths').limit(1).get()
  if (!boothsSnapshot.empty) return

  const albums = await fetchDemoAlbums(backend.context)
  const venue = await seedBooth({ backend, albums, email: 'owner@cueslip.test', name: 'Side B', plan: 'pro' })
  await addLocalStaff({ backend, ownerClient: venue.booth.ownerClient, email: 'staff@cueslip.test' })
  await seedBooth({ backend, albums: albums.slice(0, PLAN_LIMITS.free.recordCount), email: 'free@cueslip.test', name: 'Basement 33' })
  await seedBooth({ backend, albums: albums.slice(-DJ_RECORD_COUNT), email: 'dj@cueslip.test', name: 'DJ Runout', type: 'dj', plan: 'pro' })
  await seedNights({ backend, clock, ...venue })
  console.log(formatInstructions({ ports, qrSlug: venue.booth.qrSlug }))
}
