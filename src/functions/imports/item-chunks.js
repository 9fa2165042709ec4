// Stores an import's items in chunk documents, and keeps the import's counts equal to their contents.

import { fetchDocuments } from '#functions/common/documents.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { formatItemName, isItemInCrate, isItemInList, ITEM_LIST_NAMES } from '#shared/imports/import-status.js'

import { getChunkRef, getImportRef } from './import-documents.js'
import { getExcerpt } from './import-items.js'

// Firestore holds 1 MiB in a document and 10 MiB in a commit.
const MAX_CHUNK_BYTES = 400_000
const MAX_IMPORT_BYTES = 8_000_000
// The import document names only the first unmatched songs. The chunks hold them all.
const MAX_UNMATCHED_NAME_COUNT = 20

/** Splits items into arrays of at most maxItemCount items and MAX_CHUNK_BYTES. */
export function splitItems ({ items, maxItemCount }) {
  const chunks = []
  let totalBytes = 0
  let chunkBytes = Infinity
  for (const item of items) {
    const itemBytes = Buffer.byteLength(JSON.stringify(item))
    if (chunkBytes + itemBytes > MAX_CHUNK_BYTES || chunks.at(-1).length === maxItemCount) {
      chunks.push([])
      chunkBytes = 0
    }
    chunks.at(-1).push(item)
    chunkBytes += itemBytes
    totalBytes += itemBytes
  }
  if (totalBytes > MAX_IMPORT_BYTES) {
    throw createCodedError({ code: ERROR_CODES.FILE_TOO_LARGE, message: `totalBytes=${totalBytes} exceeds MAX_IMPORT_BYTES=${MAX_IMPORT_BYTES}` })
  }
  return chunks
}

export function getItemCounts (items) {
  return Object.fromEntries(ITEM_LIST_NAMES.map((listName) => [listName, items.filter((item) => isItemInList({ item, listName })).length]))
}

/** listNames lets the app read only the chunks that have items of one list. */
export function createChunkDocument ({ chunkIndex, items }) {
  const itemCounts = getItemCounts(items)
  return { chunkIndex, items, listNames: ITEM_LIST_NAMES.filter((listName) => itemCounts[listName] > 0) }
}

function getUnmatchedNames (items) {
  return items.filter((item) => item.status === 'unmatched').map((item) => getExcerpt(formatItemName(item)))
}

/** Returns the import's summary fields after oldItems are replaced by newItems. */
function getNextSummary ({ importDocument, oldItems, newItems }) {
  const { itemCounts, matched, unmatched } = importDocument
  const oldCounts = getItemCounts(oldItems)
  const newCounts = getItemCounts(newItems)
  const oldNames = getUnmatchedNames(oldItems)
  return {
    itemCounts: Object.fromEntries(ITEM_LIST_NAMES.map((name) => [name, itemCounts[name] - oldCounts[name] + newCounts[name]])),
    matched: matched - oldItems.filter(isItemInCrate).length + newItems.filter(isItemInCrate).length,
    unmatched: [...unmatched.filter((name) => !oldNames.includes(name)), ...getUnmatchedNames(newItems)].slice(0, MAX_UNMATCHED_NAME_COUNT)
  }
}

/** Writes changedItems into the chunks at chunkRefs. An item that is in the crate is final, so a repeat changes nothing. */
export async function commitItems ({ target, chunkRefs, changedItems }) {
  const importRef = getImportRef(target)
  const changedItemsByNumber = new Map(changedItems.map((item) => [item.number, item]))
  const getNextItem = (item) => isItemInCrate(item) ? item : changedItemsByNumber.get(item.number) ?? item

  await target.context.firestore.runTransaction(async (transaction) => {
    const [importDocument, ...chunks] = await fetchDocuments(transaction, [importRef, ...chunkRefs])
    if (!importDocument) return

    for (const { chunkIndex, items } of chunks) {
      transaction.set(getChunkRef({ target, chunkIndex }), createChunkDocument({ chunkIndex, items: items.map(getNextItem) }))
    }
    const oldItems = chunks.flatMap((chunk) => chunk.items)
    transaction.update(importRef, getNextSummary({ importDocument, oldItems, newItems: oldItems.map(getNextItem) }))
  })
}
