import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { fetchRecordDetails } from '#guest/backend/catalog-api.js'
import { retryRequest } from '#guest/backend/retry-request.js'
import { selectBooth } from '#guest/store/booth.js'
import { catalogInvalidated } from '#guest/store/catalog.js'
import { connectionChanged } from '#guest/store/connection.js'

/** Returns the record with its tracks, undefined while it loads, or null when it is not open to guests. */
export function useRecordDetails (recordId) {
  const dispatch = useDispatch()
  const { qrSlug, activeSetId } = useSelector(selectBooth)
  const [details, setDetails] = useState()

  useEffect(() => {
    const abortController = new AbortController()
    const { signal } = abortController
    const reportConnection = (isConnected) => dispatch(connectionChanged({ source: 'record', isConnected }))
    retryRequest({
      signal,
      async sendRequest () {
        const record = await fetchRecordDetails({ booth: { qrSlug, activeSetId }, recordId, signal })
        setDetails(record)
        if (!record) dispatch(catalogInvalidated())
        reportConnection(true)
      },
      onFailure: () => reportConnection(false)
    })
    return () => {
      abortController.abort()
      reportConnection(true)
    }
  }, [dispatch, qrSlug, activeSetId, recordId])

  return details
}
