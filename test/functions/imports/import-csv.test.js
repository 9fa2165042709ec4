import { expect, test } from 'vitest'

import { context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import {
  encodeBase64, fetchImportItems, fetchRecordTitles, formatNumberedCsv, runImportJobs, startCsvImport, triggerImportJobs
} from '#test/support/imports.js'

const CSV_TEXT = 'artist,title,year\nMiles Davis,Kind of Blue,1959\n,Diamond Life,1984\nNobody Known,Private Press,soon'
const HEADERLESS_CSV_TEXT = 'LP;Fela Kuti;Zombie\nLP;Steely Dan;Aja'

test('the trigger saves the rows, looks them up and marks the import done', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startCsvImport({ ownerClient, text: CSV_TEXT })

  await triggerImportJobs(boothId)

  expect(await fetchBoothDocument(boothId, 'imports', importId)).toMatchObject({
    kind: 'csv', name: 'crate.csv', status: 'done', matched: 2, matchedLookupCount: 1, unmatchedLookupCount: 1
  })
})

test('rows are in the crate before any lookup has run', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startCsvImport({ ownerClient, text: CSV_TEXT })

  await runImportJobs(boothId)

  expect(await fetchBoothCollection(boothId, 'records')).toMatchObject([
    { title: 'Kind of Blue', year: 1959, source: 'csv', enrichmentStatus: 'pending', importId },
    { title: 'Private Press', year: null }
  ])
})

test('the history holds the result of every row, with its reason', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startCsvImport({ ownerClient, text: `${CSV_TEXT}\nmiles davis,KIND OF BLUE,` })

  await runImportJobs(boothId)

  expect(await fetchImportItems({ boothId, importId })).toMatchObject([
    { number: 2, status: 'added' },
    { number: 3, status: 'skipped', reason: 'missingArtist' },
    { number: 4, status: 'added', warnings: [{ field: 'year', reason: 'invalidValue', value: 'soon' }] },
    { number: 5, status: 'merged' }
  ])
})

test('importing a file a second time adds nothing', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await startCsvImport({ ownerClient, text: CSV_TEXT })
  await runImportJobs(boothId)

  const importId = await startCsvImport({ ownerClient, text: CSV_TEXT })
  await runImportJobs(boothId)

  expect(await fetchRecordTitles(boothId)).toHaveLength(2)
  expect(await fetchBoothDocument(boothId, 'imports', importId)).toMatchObject({ status: 'done', itemCounts: { added: 0, duplicate: 2 } })
})

test('a retry of importCsv creates no second job', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startCsvImport({ ownerClient, text: CSV_TEXT })

  await startCsvImport({ ownerClient, text: CSV_TEXT, importId })

  expect(await fetchBoothCollection(boothId, 'importJobs')).toHaveLength(1)
})

test('an import that crosses the record limit adds what fits and lists the rest', async () => {
  const { boothId, ownerClient } = await createTestBooth({ recordCount: 48 })
  const importId = await startCsvImport({ ownerClient, text: formatNumberedCsv(4) })

  await runImportJobs(boothId)

  const items = await fetchImportItems({ boothId, importId })
  expect(items.map((item) => item.status)).toEqual(['added', 'added', 'overLimit', 'overLimit'])
  expect(await fetchRecordTitles(boothId)).toHaveLength(50)
})

test('importCsv rejects a file with no header and no columnMapping', async () => {
  const { ownerClient } = await createTestBooth()

  const request = startCsvImport({ ownerClient, text: HEADERLESS_CSV_TEXT })

  await expect(request).rejects.toMatchObject({ details: { code: 'COLUMN_MAPPING_REQUIRED' } })
})

test('importCsv reads the columns of columnMapping', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await startCsvImport({ ownerClient, text: HEADERLESS_CSV_TEXT, columnMapping: { artist: 1, title: 2 } })

  await runImportJobs(boothId)

  expect(await fetchRecordTitles(boothId)).toEqual(['Aja', 'Zombie'])
})

test('importCsv rejects with RATE_LIMITED after 120 imports in an hour', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await context.firestore.doc(`booths/${boothId}/rateLimits/imports`).set({ windowStartMs: context.getNowMs(), count: 120 })

  await expect(startCsvImport({ ownerClient, text: CSV_TEXT })).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } })
})

test('previewCsv returns the counts of the file and only its first rows', async () => {
  const { ownerClient } = await createTestBooth()

  const preview = await ownerClient.previewCsv({ fileBase64: encodeBase64(formatNumberedCsv(30)) })

  expect(preview).toMatchObject({ columnMapping: { artist: 0, title: 1 }, itemCounts: { pending: 30 } })
  expect(preview.firstItems.pending).toHaveLength(5)
})

test('previewCsv saves nothing', async () => {
  const { boothId, ownerClient } = await createTestBooth()

  await ownerClient.previewCsv({ fileBase64: encodeBase64(CSV_TEXT) })

  expect(await fetchBoothCollection(boothId, 'imports')).toEqual([])
  expect(await fetchBoothCollection(boothId, 'records')).toEqual([])
})

test('importShelfRecords adds the confirmed candidates', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await ownerClient.importShelfRecords({ importId: 'shelf', records: [{ artist: 'Steely Dan', title: 'Aja', shelfLocation: 'R-02' }] })

  await runImportJobs(boothId)

  expect(await fetchBoothCollection(boothId, 'records')).toMatchObject([{ title: 'Aja', shelfLocation: 'R-02', source: 'photo', importId: 'shelf' }])
})
