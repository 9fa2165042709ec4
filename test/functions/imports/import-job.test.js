// An import under crashes, double delivery, cancel and resume. The spies run the real modules until a test fails one.

import { afterEach, expect, test, vi } from 'vitest'

import { grantLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { LEASE_DURATION_MS, MAX_ATTEMPT_COUNT, runImportJob, runOpenImportJobs } from '#functions/imports/import-job.js'
import { commitItems } from '#functions/imports/item-chunks.js'
import { matchSongs } from '#functions/imports/match-songs.js'
import { clock, context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { fetchRecordTitles, formatNumberedCsv, runImportJobs, startAppleImport, startCsvImport } from '#test/support/imports.js'

vi.mock('#functions/imports/item-chunks.js', { spy: true })
vi.mock('#functions/imports/match-songs.js', { spy: true })
vi.mock('firebase-functions/logger')

afterEach(() => vi.resetAllMocks())

async function createBoothWithImport (boothOptions) {
  const { boothId, ownerClient } = await createTestBooth(boothOptions)
  const importId = await startCsvImport({ ownerClient, text: formatNumberedCsv(3) })
  return { boothId, ownerClient, importId, fetchImport: () => fetchBoothDocument(boothId, 'imports', importId) }
}

/** Resolves once the job has saved its records. It then hangs before its commit, like a process that was killed. */
function killJobBeforeCommit (boothId) {
  return new Promise((resolve) => {
    commitItems.mockImplementationOnce(() => new Promise(() => resolve()))
    runImportJobs(boothId)
  })
}

async function failEveryAttempt (boothId) {
  matchSongs.mockRejectedValue(new Error('injected fault'))
  for (let attemptIndex = 0; attemptIndex <= MAX_ATTEMPT_COUNT; attemptIndex++) await runImportJobs(boothId)
}

async function fetchEnrichmentStatuses (boothId) {
  const records = await fetchBoothCollection(boothId, 'records')
  return records.map((record) => record.enrichmentStatus)
}

test('the scheduler completes an import that was killed midway, and counts each row once', async () => {
  const { boothId, fetchImport } = await createBoothWithImport()
  await killJobBeforeCommit(boothId)

  clock.advanceByMs(LEASE_DURATION_MS)
  await runOpenImportJobs({ context })

  expect(await fetchImport()).toMatchObject({ processedCount: 3, itemCounts: { pending: 0, added: 3, duplicate: 0 } })
  expect(await fetchRecordTitles(boothId)).toHaveLength(3)
})

test('a job is not taken over while its lease holds', async () => {
  const { boothId, fetchImport } = await createBoothWithImport()
  await killJobBeforeCommit(boothId)

  await runImportJobs(boothId)

  expect(await fetchImport()).toMatchObject({ status: 'running', processedCount: 0 })
})

test('a job that is delivered twice counts each row once', async () => {
  const { boothId, fetchImport } = await createBoothWithImport()
  const [job] = await fetchBoothCollection(boothId, 'importJobs')

  await runImportJob({ context, job })
  await runImportJob({ context, job })

  expect(await fetchImport()).toMatchObject({ processedCount: 3, matched: 3 })
})

test('a job succeeds on the attempt after a fault', async () => {
  const { boothId, fetchImport } = await createBoothWithImport()
  commitItems.mockRejectedValueOnce(new Error('injected fault'))
  await runImportJobs(boothId)

  await runImportJobs(boothId)

  expect(await fetchImport()).toMatchObject({ itemCounts: { added: 3 } })
})

test('an import fails after MAX_ATTEMPT_COUNT attempts without progress', async () => {
  const { boothId, fetchImport } = await createBoothWithImport()

  await failEveryAttempt(boothId)

  expect(await fetchImport()).toMatchObject({ status: 'failed' })
  expect(await fetchBoothCollection(boothId, 'importJobs')).toEqual([])
})

test('a failed job returns the free Apple Music import', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await startAppleImport({ ownerClient })

  await failEveryAttempt(boothId)

  expect(await fetchBoothDocument(boothId, 'planUsage', 'imports')).toMatchObject({ appleImportCount: 0 })
})

test('a job whose booth was deleted adds nothing', async () => {
  const { boothId } = await createBoothWithImport()
  await context.firestore.doc(`booths/${boothId}`).delete()

  await runImportJobs(boothId)

  expect(await fetchRecordTitles(boothId)).toEqual([])
})

test('an import that is cancelled before its trigger arrives adds nothing', async () => {
  const { boothId, ownerClient, importId, fetchImport } = await createBoothWithImport()
  const [job] = await fetchBoothCollection(boothId, 'importJobs')

  await ownerClient.cancelImport({ importId })
  await runImportJob({ context, job })

  expect(await fetchImport()).toMatchObject({ status: 'cancelled', itemCounts: { pending: 3 } })
  expect(await fetchRecordTitles(boothId)).toEqual([])
})

test('cancelImport keeps the saved records and stops their lookups', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithImport()
  await runImportJobs(boothId)

  await ownerClient.cancelImport({ importId })

  expect(await fetchEnrichmentStatuses(boothId)).toEqual(['skipped', 'skipped', 'skipped'])
})

test('a cancel during a step also stops the lookups of the records that the step saves', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithImport()
  matchSongs.mockImplementationOnce(({ items }) => ownerClient.cancelImport({ importId }).then(() => items))

  await runImportJobs(boothId)

  expect(await fetchEnrichmentStatuses(boothId)).toEqual(['skipped', 'skipped', 'skipped'])
})

test('resumeImport restarts the lookups of a cancelled import', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithImport()
  await runImportJobs(boothId)
  await ownerClient.cancelImport({ importId })

  await ownerClient.resumeImport({ importId })

  expect(await fetchEnrichmentStatuses(boothId)).toEqual(['pending', 'pending', 'pending'])
})

test('resumeImport after an upgrade adds the rows that were over the limit', async () => {
  const { boothId, ownerClient, importId, fetchImport } = await createBoothWithImport({ recordCount: 49 })
  await runImportJobs(boothId)
  await grantLocalEntitlement({ context, boothId, product: 'pro_yearly' })

  await ownerClient.resumeImport({ importId })
  await runImportJobs(boothId)

  expect(await fetchImport()).toMatchObject({ processedCount: 3, itemCounts: { added: 3, overLimit: 0 } })
})

test('a retry of resumeImport leaves one job', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithImport()
  await ownerClient.resumeImport({ importId })

  await ownerClient.resumeImport({ importId })

  expect(await fetchBoothCollection(boothId, 'importJobs')).toHaveLength(1)
})

test('cancelImport rejects an unknown importId', async () => {
  const { ownerClient } = await createTestBooth()

  await expect(ownerClient.cancelImport({ importId: 'unknown' })).rejects.toMatchObject({ details: { code: 'IMPORT_NOT_FOUND' } })
})
