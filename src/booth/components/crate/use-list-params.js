import { useMemo } from 'react'
import { createSearchParams, useSearchParams } from 'react-router-native'

import { SORT_NAMES } from '#shared/crate/sort-records.js'

function parseBinStart (text) {
  return /^\d+$/.test(text) ? Number(text) : null
}

/** Returns `[{ query, sort, genre, decade, bpm }, setListParams]`, a record list's settings in the route. genre is an array. */
export function useListParams () {
  const [searchParams, setSearchParams] = useSearchParams()
  // Typing a query must not give the filter a new identity, which would filter and sort the crate again.
  const genreLines = searchParams.getAll('genre').join('\n')
  const genre = useMemo(() => genreLines.split('\n').filter(Boolean), [genreLines])

  const listParams = {
    query: searchParams.get('query') ?? '',
    sort: SORT_NAMES.find((sortName) => sortName === searchParams.get('sort')) ?? SORT_NAMES[0],
    genre,
    decade: parseBinStart(searchParams.get('decade')),
    bpm: parseBinStart(searchParams.get('bpm'))
  }

  // Only the query changes, because a tablet also shows the crate at the Cue's path.
  function setListParams (changes) {
    const entries = Object.entries({ ...listParams, ...changes }).filter(([, value]) => value !== null && value !== '')
    setSearchParams(createSearchParams(Object.fromEntries(entries)), { replace: true })
  }

  return [listParams, setListParams]
}
