import { useState } from 'react'

import { useLiveQuery } from './use-live-data.js'

const PAGE_SIZE = 40

/** A live query that grows by a page at the end of its list. Returns `{ data, error, onEndReached }`. */
export function usePagedQuery (descriptor) {
  const [paging, setPaging] = useState({ maxCount: PAGE_SIZE, previousData: undefined })
  const { data, error } = useLiveQuery({ ...descriptor, maxCount: paging.maxCount })

  function onEndReached () {
    if (data?.length === paging.maxCount) setPaging({ maxCount: paging.maxCount + PAGE_SIZE, previousData: data })
  }

  return { data: data ?? paging.previousData, error, onEndReached }
}
