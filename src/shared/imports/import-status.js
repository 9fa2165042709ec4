// The states of an import and of its items.
//
// An item starts as 'pending', or as 'skipped' when its source could not be read. It becomes:
// - 'added', 'merged' (the record of an earlier item) or 'duplicate' (a record that the crate already held);
// - 'overLimit' (the plan had no room), 'unmatched' (no album found) or 'lookupFailed' (no catalog answered).

import { formatCount } from '#shared/text/format.js'

export const ACTIVE_IMPORT_STATUSES = ['pending', 'running']

const IN_CRATE_ITEM_STATUSES = ['added', 'merged', 'duplicate']
const RETRYABLE_ITEM_STATUSES = ['pending', 'overLimit', 'lookupFailed']

/** The lists that an import counts in `itemCounts`: one per item status, and the items that have warnings. */
export const ITEM_LIST_NAMES = [...IN_CRATE_ITEM_STATUSES, ...RETRYABLE_ITEM_STATUSES, 'skipped', 'unmatched', 'warning']

export function isItemInList ({ item, listName }) {
  return listName === 'warning' ? Boolean(item.warnings) : item.status === listName
}

export function isItemInCrate (item) {
  return IN_CRATE_ITEM_STATUSES.includes(item.status)
}

export function isItemRetryable (item) {
  return RETRYABLE_ITEM_STATUSES.includes(item.status)
}

export function formatItemName ({ artist, title }) {
  return [artist, title].filter(Boolean).join(' – ')
}

export function isImportActive (importDocument) {
  return ACTIVE_IMPORT_STATUSES.includes(importDocument.status)
}

/**
 * Returns `{ phase, completedCount, totalCount }`, or null when no work is left. The phase is 'matching' (songs to
 * albums) or 'saving', and then 'enriching' (covers and tracks).
 */
export function getImportProgress (importDocument) {
  if (!isImportActive(importDocument)) return null

  const { kind, itemCount, processedCount, itemCounts, matchedLookupCount, unmatchedLookupCount } = importDocument
  if (processedCount < itemCount) {
    return { phase: kind === 'youtube' ? 'matching' : 'saving', completedCount: processedCount, totalCount: itemCount }
  }
  const completedCount = matchedLookupCount + unmatchedLookupCount
  return completedCount < itemCounts.added ? { phase: 'enriching', completedCount, totalCount: itemCounts.added } : null
}

export function formatImportProgress ({ completedCount, totalCount }) {
  return `${formatCount(completedCount)} / ${formatCount(totalCount)}`
}
