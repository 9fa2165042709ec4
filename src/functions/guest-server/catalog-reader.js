// Reads what a booth has opened to guests, through bounded memory caches that every guest of this instance shares.

import { LRUCache } from 'lru-cache'

import { fetchDocument, fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { isAvailableRecord } from './public-record.js'
import { syncCatalog } from './sync-catalog.js'

export const FIRST_RECORD_COUNT = 24
export const CACHE_TTL_MS = 60_000

const MAX_CACHED_BOOTH_COUNT = 1000
// A catalog record takes about 1 KB of an instance's 512 MiB.
const MAX_CACHED_RECORD_COUNT = 120_000

/** Concurrent fetches of one key share one call of fetchMethod(key, expiredValue). An undefined result is not cached. */
function createCache ({ context, ...options }) {
  return new LRUCache({
    max: MAX_CACHED_BOOTH_COUNT,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: { now: context.getNowMs },
    noDeleteOnFetchRejection: true,
    ignoreFetchAbort: true,
    ...options
  })
}

export function createCatalogReader ({ context }) {
  const { firestore } = context
  const getRecordsRef = (booth) => firestore.collection(getBoothPath(booth.id, 'records'))

  const boothsBySlug = createCache({
    context,
    fetchMethod: async (qrSlug) => (await fetchQueryDocuments(firestore.collection('booths').where('qrSlug', '==', qrSlug).limit(1)))[0]
  })
  const setsByPath = createCache({
    context,
    maxSize: MAX_CACHED_RECORD_COUNT,
    sizeCalculation: ({ recordIds }) => (recordIds?.length ?? 0) + 1,
    fetchMethod: async (setPath) => await fetchDocument(firestore, firestore.doc(setPath)) ?? {}
  })
  const catalogsByBoothId = createCache({
    context,
    maxSize: MAX_CACHED_RECORD_COUNT,
    sizeCalculation: (catalog) => catalog.records.length + 1,
    fetchMethod: (boothId, previousCatalog) => syncCatalog({ context, boothId, previousCatalog })
  })

  /** Returns null when the whole crate is open, as it also is when the active set has been deleted. */
  async function fetchSetRecordIds ({ booth, forceRefresh }) {
    if (!booth.activeSetId) return null
    const set = await setsByPath.fetch(getBoothPath(booth.id, 'sets', booth.activeSetId), { forceRefresh })
    return set.recordIds ?? null
  }

  async function fetchCatalogRecords ({ booth, recordIds, forceRefresh }) {
    const { records } = await catalogsByBoothId.fetch(booth.id, { forceRefresh })
    if (!recordIds) return records
    const recordsById = new Map(records.map((record) => [record.id, record]))
    return recordIds.map((recordId) => recordsById.get(recordId)).filter(Boolean)
  }

  return {
    async fetchBooth ({ qrSlug, forceRefresh }) {
      return await boothsBySlug.fetch(qrSlug, { forceRefresh }) ?? null
    },

    isCatalogCached (booth) {
      return catalogsByBoothId.peek(booth.id, { allowStale: true }) !== undefined
    },

    /** forceRefresh revalidates what decides which records are open: the active set, or else the crate. */
    async fetchOpenRecords ({ booth, forceRefresh }) {
      const recordIds = await fetchSetRecordIds({ booth, forceRefresh })
      if (recordIds) {
        const cachedRecords = await fetchCatalogRecords({ booth, recordIds })
        if (cachedRecords.length === recordIds.length) return cachedRecords
      }
      return fetchCatalogRecords({ booth, recordIds, forceRefresh })
    },

    /** Returns the start of fetchOpenRecords without loading the catalog. */
    async fetchFirstOpenRecords (booth) {
      const recordIds = await fetchSetRecordIds({ booth, forceRefresh: true })
      const records = recordIds
        ? await fetchDocuments(firestore, recordIds.slice(0, FIRST_RECORD_COUNT).map((recordId) => getRecordsRef(booth).doc(recordId)))
        : await fetchQueryDocuments(getRecordsRef(booth).orderBy('addedAt', 'desc').limit(FIRST_RECORD_COUNT))
      return records.filter(isAvailableRecord)
    },

    /** Returns the record's document, or null unless the record is open to guests. */
    async fetchOpenRecord ({ booth, recordId }) {
      const recordIds = await fetchSetRecordIds({ booth })
      if (recordIds && !recordIds.includes(recordId)) return null
      const record = await fetchDocument(firestore, getRecordsRef(booth).doc(recordId))
      return isAvailableRecord(record) ? record : null
    }
  }
}
