import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { fetchStoredValue, writeStoredValue } from '#booth/storage/stored-values.js'

import { useServices } from './use-services.js'

/** Restores a small slice through createRestoredAction, then saves each change once the slice's `isLoaded` is true. */
export function useStoredSlice ({ key, slice, createRestoredAction }) {
  const dispatch = useDispatch()
  const { storage, crashReporter } = useServices().adapters
  const sliceState = useSelector(slice.selectSlice)

  useEffect(() => {
    fetchStoredValue({ storage, key }).then((value) => dispatch(createRestoredAction(value)))
  }, [dispatch, storage, key, createRestoredAction])

  useEffect(() => {
    const { isLoaded, ...value } = sliceState
    if (isLoaded) writeStoredValue({ storage, key, value }).catch(crashReporter.captureError)
  }, [storage, crashReporter, key, sliceState])
}
