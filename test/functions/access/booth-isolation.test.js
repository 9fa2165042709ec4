// An authorized caller who sends the ids of another booth's documents changes none of them.

import { randomUUID } from 'node:crypto'

import { beforeAll, expect, test } from 'vitest'

import { CALLABLES } from '#functions/function-registry.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { context, createGuestClient, fetchBoothDocument } from '#test/support/backend.js'
import { createOpenBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'
import { createPlainImage, uploadTestImage } from '#test/support/images.js'
import { APPLE_PLAYLIST_LINK, encodeBase64, formatNumberedCsv, startCsvImport } from '#test/support/imports.js'
import { createTestSet } from '#test/support/sets.js'

const BOOTH_CALLABLE_NAMES = Object.keys(CALLABLES).filter((functionName) => ['member', 'owner'].includes(CALLABLES[functionName].access))
const RECORD_FIELDS = { artist: 'Sade', title: 'Promise' }

// A schema drops the fields that it does not name, so these and the ids make one input that every callable accepts.
const INPUT_VALUES = {
  ...RECORD_FIELDS,
  fields: RECORD_FIELDS,
  records: [RECORD_FIELDS],
  name: 'Late Night',
  text: 'Sade',
  reply: 'Next time',
  order: 1,
  shouldPlayNow: true,
  isMuted: true,
  windowState: 'closed',
  schedule: { start: '19:00', end: '02:00', tz: 'UTC' },
  accentColor: '#2cc5c9',
  tipUrl: 'https://pay.example',
  email: 'haru@cueslip.test',
  barcode: '0888751119215',
  fileName: 'crate.csv',
  fileBase64: encodeBase64(formatNumberedCsv(1)),
  kind: 'apple',
  link: APPLE_PLAYLIST_LINK,
  accessToken: 'token',
  chunkIndex: 0,
  itemNumber: 1,
  purpose: 'cover',
  base64: (await createPlainImage().toBuffer()).toString('base64')
}

let targetIds
let otherOwnerClient

beforeAll(async () => {
  const { boothId, ownerClient, recordIds } = await createOpenBooth({ plan: 'pro', recordCount: 1 })
  const { cueId, guestClient } = await cueRecord({ boothId, recordId: recordIds[0] })
  const { activeSessionId } = await fetchBoothDocument(boothId)
  await ownerClient.inviteStaff({ inviteId: 'invite-1', email: 'mina@cueslip.test' })
  targetIds = {
    ...await uploadTestImage({ ownerClient }),
    boothId,
    cueId,
    recordIds,
    recordId: recordIds[0],
    guestId: guestClient.uid,
    sessionId: activeSessionId,
    inviteId: 'invite-1',
    setId: await createTestSet({ boothId, recordIds }),
    importId: await startCsvImport({ ownerClient, text: formatNumberedCsv(1) })
  }
  otherOwnerClient = (await createOpenBooth({ plan: 'pro' })).ownerClient
})

/** Returns `[path, updateTime]` for the booth document and each document of its collections. */
async function fetchDocumentVersions (boothId) {
  const boothRef = context.firestore.doc(getBoothPath(boothId))
  const collections = await boothRef.listCollections()
  const querySnapshots = await Promise.all(collections.map((collection) => collection.get()))
  const snapshots = [await boothRef.get(), ...querySnapshots.flatMap((querySnapshot) => querySnapshot.docs)]
  return snapshots.map((snapshot) => [snapshot.ref.path, snapshot.updateTime])
}

test.each(BOOTH_CALLABLE_NAMES)('%s by the owner of another booth changes nothing in this one', async (functionName) => {
  const input = { ...INPUT_VALUES, ...targetIds, operationId: randomUUID(), messageId: randomUUID() }
  expect(CALLABLES[functionName].schema.safeParse(input).error).toBeUndefined()
  const versionsBefore = await fetchDocumentVersions(targetIds.boothId)

  await Promise.allSettled([otherOwnerClient[functionName](input)])

  expect(await fetchDocumentVersions(targetIds.boothId)).toEqual(versionsBefore)
})

test.each(['createCue', 'withdrawCue'])('%s by another guest with the id of a cue is refused and changes nothing', async (functionName) => {
  const versionsBefore = await fetchDocumentVersions(targetIds.boothId)

  const request = createGuestClient()[functionName]({ ...targetIds, nickname: 'Haru' })

  await expect(request).rejects.not.toMatchObject({ details: { code: 'INVALID_INPUT' } })
  expect(await fetchDocumentVersions(targetIds.boothId)).toEqual(versionsBefore)
})
