// Keeps a catalog, the public fields of a booth's available records, in step with its crate.

import * as logger from 'firebase-functions/logger'

import { fetchRecordChanges } from '#functions/crate/crate-changes.js'
import { MAX_COMMIT_DELAY_MS } from '#shared/crate/crate-limits.js'

import { fetchStoredCatalog, storeCatalog } from './catalog-chunks.js'
import { getCatalogRecord, isAvailableRecord } from './public-record.js'

// A new instance reads the stored chunks, and then one document for each change that they lack.
const MAX_UNSTORED_CHANGE_COUNT = 40
const EMPTY_CATALOG = { records: [], cursor: null, lastChangeMs: 0, unstoredChangeCount: 0 }

/** The order of `orderBy('addedAt', 'desc')`, so that the grid does not move when the catalog follows the first records. */
function compareNewestFirst (first, second) {
  return second.addedAt - first.addedAt || (first.id < second.id ? 1 : -1)
}

export function getLastChangeMs (records) {
  return records.reduce((latestMs, record) => Math.max(latestMs, record.updatedAt), 0)
}

function applyChanges ({ records, changedRecords }) {
  if (changedRecords.length === 0) return records
  const recordsById = new Map(records.map((record) => [record.id, record]))
  for (const record of changedRecords) {
    if (isAvailableRecord(record)) recordsById.set(record.id, getCatalogRecord(record))
    else recordsById.delete(record.id)
  }
  return [...recordsById.values()].sort(compareNewestFirst)
}

/** Returns the current catalog, starting from previousCatalog, or else from the stored chunks. */
export async function syncCatalog ({ context, boothId, previousCatalog }) {
  const baseCatalog = previousCatalog ?? await fetchStoredCatalog({ context, boothId }) ?? EMPTY_CATALOG
  const startMs = context.getNowMs()
  const { records: changedRecords, cursor } = await fetchRecordChanges({ context, boothId, cursor: baseCatalog.cursor })
  const catalog = {
    records: applyChanges({ records: baseCatalog.records, changedRecords }),
    cursor,
    lastChangeMs: Math.max(baseCatalog.lastChangeMs, getLastChangeMs(changedRecords)),
    unstoredChangeCount: baseCatalog.unstoredChangeCount + changedRecords.length
  }
  if (catalog.unstoredChangeCount <= MAX_UNSTORED_CHANGE_COUNT) return catalog

  // A cursor reads again what changed within MAX_COMMIT_DELAY_MS before it, so such changes still count as unstored.
  if (startMs - catalog.lastChangeMs > MAX_COMMIT_DELAY_MS) catalog.unstoredChangeCount = 0
  // The chunks only save reads, so a failed write must not fail the guest's request.
  await storeCatalog({ context, boothId, catalog }).catch((error) => logger.error(`storing the catalog of boothId=${boothId} failed`, error))
  return catalog
}
