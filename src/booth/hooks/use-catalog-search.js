// The pages of a catalog search, as one list.

import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { useSearchCatalogInfiniteQuery } from '#booth/store/catalog.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { getUniqueAlbums } from '#shared/crate/unique-albums.js'

import { useDebouncedValue } from './use-debounced-value.js'

const SEARCH_DELAY_MS = 400

export function useCatalogSearch ({ text, isDiscogsOnly }) {
  const isOnline = useSelector(selectIsOnline)
  const searchText = useDebouncedValue(text, SEARCH_DELAY_MS)
  const query = useSearchCatalogInfiniteQuery({ text: searchText, isDiscogsOnly }, { skip: !isOnline || !text || !searchText })
  const pages = query.currentData?.pages
  const albums = useMemo(() => getUniqueAlbums(pages?.flatMap((page) => page.albums) ?? []), [pages])

  return {
    albums,
    error: query.error,
    isOnline,
    hasText: Boolean(text),
    isLoading: query.isFetching || text !== searchText,
    hasNextPage: query.hasNextPage,
    isLastPageRedundant: pages?.length > 1 && !pages.at(-1).albums.includes(albums.at(-1)),
    refetch: query.refetch,
    fetchNextPage: query.fetchNextPage
  }
}
