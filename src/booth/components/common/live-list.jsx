import { FlashList } from '@shopify/flash-list'
import { useSelector } from 'react-redux'

import { ScreenScroll } from '#booth/components/layout/screen.jsx'
import { selectIsOnline } from '#booth/store/connection.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { ErrorBanner } from './banner.jsx'
import { SkeletonRows } from './skeleton.jsx'

const OFFLINE_ERROR = createCodedError({ code: ERROR_CODES.NETWORK_UNAVAILABLE, message: 'listener has no data while offline' })

/** Stands in for live data that has not arrived. It needs no retry button: the listener retries by itself. */
export function LoadingState ({ error, rowCount }) {
  const isOnline = useSelector(selectIsOnline)
  if (error || !isOnline) return <ErrorBanner error={error ?? OFFLINE_ERROR} />
  return <SkeletonRows rowCount={rowCount} coverSize={44} />
}

/** A list of live documents, with its loading, error and empty states. */
export function LiveList ({ data, error, emptyState, ...listProps }) {
  if (!data) return <LoadingState error={error} />
  if (data.length === 0) return <ScreenScroll>{emptyState}</ScreenScroll>
  return <FlashList data={data} keyExtractor={(document) => document.id} maintainVisibleContentPosition={{ disabled: true }} {...listProps} />
}
