import { parseCatalogRow } from '#shared/guest-page/catalog-rows.js'
import { waitForMs } from '#shared/retry/delay.js'
import { createSearchIndex } from '#shared/search/search-records.js'

const INDEX_BATCH_SIZE = 20
const MAX_TASK_DURATION_MS = 12

/** Parses and indexes rows in short tasks. In one task, a large crate would freeze a slow phone for a second. */
export async function createIndexedRecords ({ rows, trackTitles, signal }) {
  const records = []
  while (records.length < rows.length) {
    await waitForMs(0)
    signal.throwIfAborted()
    const deadlineMs = performance.now() + MAX_TASK_DURATION_MS
    while (records.length < rows.length && performance.now() < deadlineMs) {
      const batch = rows.slice(records.length, records.length + INDEX_BATCH_SIZE).map((row, batchIndex) => (
        { ...parseCatalogRow(row), tracks: trackTitles?.[records.length + batchIndex].map((title) => ({ title })) }
      ))
      createSearchIndex({ records: batch })
      records.push(...batch)
    }
  }
  return records
}
