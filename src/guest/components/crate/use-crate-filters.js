// The crate page's search text, genre and decade, which are kept in the address.

import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { useLocation, useNavigate, useNavigationType } from 'react-router-dom'

import { selectFacets, selectHasAllRecords } from '#guest/store/catalog.js'

// Safari throws once a page has replaced its address 100 times in a few seconds.
const ADDRESS_UPDATE_DELAY_MS = 300

export const EMPTY_FILTERS = { query: '', genre: null, decade: null }

function parseFilters (search) {
  const params = new URLSearchParams(search)
  return { query: params.get('query') ?? '', genre: params.get('genre'), decade: Number(params.get('decade')) || null }
}

function formatFilters (filters) {
  const queryString = String(new URLSearchParams(Object.entries(filters).filter(([, value]) => value)))
  return queryString && `?${queryString}`
}

/** Drops a genre or decade that has lost its chip, as happens when the booth opens another set. */
function getAvailableFilters ({ filters: { query, genre, decade }, facets }) {
  return { query, genre: facets.genres.includes(genre) ? genre : null, decade: facets.decades.includes(decade) ? decade : null }
}

/**
 * Returns `{ filters, setFilters, search, isTyping }`. The state changes at once and the address follows it, because an
 * input method loses its composition when the field's value lags behind a keystroke. isTyping is true in between.
 */
export function useCrateFilters () {
  const location = useLocation()
  const navigationType = useNavigationType()
  const navigate = useNavigate()
  const facets = useSelector(selectFacets)
  const hasAllRecords = useSelector(selectHasAllRecords)
  const [chosenFilters, setFilters] = useState(() => parseFilters(location.search))
  const [locationKey, setLocationKey] = useState(location.key)

  if (location.key !== locationKey) {
    setLocationKey(location.key)
    if (navigationType !== 'REPLACE') setFilters(parseFilters(location.search))
  }

  const filters = hasAllRecords ? getAvailableFilters({ filters: chosenFilters, facets }) : chosenFilters
  const search = formatFilters(filters)

  useEffect(() => {
    if (search === location.search) return
    const updateAddress = () => navigate({ search }, { replace: true })
    const timer = setTimeout(updateAddress, ADDRESS_UPDATE_DELAY_MS)
    // A click may leave the page, and Back must then find the current filters in the address.
    const flushAddress = () => {
      clearTimeout(timer)
      updateAddress()
    }
    window.addEventListener('click', flushAddress, { capture: true, once: true })
    return () => {
      clearTimeout(timer)
      window.removeEventListener('click', flushAddress, { capture: true })
    }
  }, [search, location.search, navigate])

  return { filters, setFilters, search, isTyping: filters.query !== parseFilters(location.search).query }
}
