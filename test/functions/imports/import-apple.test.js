import { expect, test } from 'vitest'

import { fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { fetchRecordTitles, runImportJobs, startAppleImport } from '#test/support/imports.js'

const LIMIT_ERROR = { details: { code: 'APPLE_IMPORT_LIMIT_REACHED' } }

async function fetchAppleImportCount (boothId) {
  const usage = await fetchBoothDocument(boothId, 'planUsage', 'imports')
  return usage?.appleImportCount ?? 0
}

test('a playlist becomes a set with one record for each album', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await startAppleImport({ ownerClient })

  await runImportJobs(boothId)

  const [set] = await fetchBoothCollection(boothId, 'sets')
  expect(set).toMatchObject({ name: 'Late Night Jazz', origin: 'apple_playlist' })
  expect(set.recordIds).toHaveLength(11)
  expect(await fetchRecordTitles(boothId)).toEqual(expect.arrayContaining(['Kind of Blue', 'Blue Train', 'Time Out']))
})

test('a free booth is refused a second import', async () => {
  const { ownerClient } = await createTestBooth()
  await startAppleImport({ ownerClient })

  await expect(startAppleImport({ ownerClient })).rejects.toMatchObject(LIMIT_ERROR)
})

test('a Pro booth is accepted a second import', async () => {
  const { boothId, ownerClient } = await createTestBooth({ plan: 'pro' })
  await startAppleImport({ ownerClient })

  await startAppleImport({ ownerClient })

  expect(await fetchBoothCollection(boothId, 'imports')).toHaveLength(2)
})

test('one of three simultaneous imports gets the free one', async () => {
  const { boothId, ownerClient } = await createTestBooth()

  const results = await Promise.allSettled([1, 2, 3].map(() => startAppleImport({ ownerClient })))

  expect(results.flatMap((result) => result.reason ?? [])).toMatchObject([LIMIT_ERROR, LIMIT_ERROR])
  expect(await fetchBoothCollection(boothId, 'imports')).toHaveLength(1)
})

test('a retry of the free import is accepted and counted once', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startAppleImport({ ownerClient })

  await startAppleImport({ ownerClient, importId })

  expect(await fetchAppleImportCount(boothId)).toBe(1)
})

test('an unknown playlist does not use up the free import', async () => {
  const { boothId, ownerClient } = await createTestBooth()

  const request = startAppleImport({ ownerClient, link: 'https://music.apple.com/us/playlist/pl.unknown' })

  await expect(request).rejects.toMatchObject({ details: { code: 'PLAYLIST_NOT_FOUND' } })
  expect(await fetchAppleImportCount(boothId)).toBe(0)
})

test('an import into a full crate does not use up the free import', async () => {
  const { boothId, ownerClient } = await createTestBooth({ recordCount: 50 })
  await startAppleImport({ ownerClient })

  await runImportJobs(boothId)

  expect(await fetchAppleImportCount(boothId)).toBe(0)
})

test('a cancel before the job starts returns the free import once, also on a retry', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startAppleImport({ ownerClient })

  await ownerClient.cancelImport({ importId })
  await ownerClient.cancelImport({ importId })

  expect(await fetchAppleImportCount(boothId)).toBe(0)
})

test('a cancelled import cannot be resumed once another has taken the free import', async () => {
  const { ownerClient } = await createTestBooth()
  const importId = await startAppleImport({ ownerClient })
  await ownerClient.cancelImport({ importId })
  await startAppleImport({ ownerClient })

  await expect(ownerClient.resumeImport({ importId })).rejects.toMatchObject(LIMIT_ERROR)
})
