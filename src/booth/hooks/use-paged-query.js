import { useState } from 'react'

import { useLiveQuery } from './use-live-data.js'

const PAGE_SIZE = 40

/** A live query that grows by a page at the end of its list. Returns `{ data, error, onEndReached }`; isListed filters data. */
export function usePagedQuery (descriptor, { isListed = () => true } = {}) {
  const [paging, setPaging] = useState({ maxCount: PAGE_SIZE, previousData: undefined })
  const { data: documents, error } = useLiveQuery({ ...descriptor, maxCount: paging.maxCount })
  const data = documents?.filter(isListed)
  const hasNextPage = documents?.length === paging.maxCount

  function fetchNextPage () {
    if (hasNextPage) setPaging({ maxCount: paging.maxCount + PAGE_SIZE, previousData: data.length > 0 ? data : undefined })
  }

  // A page that adds no row gives the list no new end to reach.
  if (hasNextPage && !documents.slice(-PAGE_SIZE).some(isListed)) fetchNextPage()

  return { data: data ?? paging.previousData, error, onEndReached: fetchNextPage }
}
