// The one place that listens to the device's network and foreground transitions.

import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch } from 'react-redux'

import { foregroundChanged, networkChanged } from '#booth/store/connection.js'

import { useServices } from './use-services.js'

export function useConnectionSync () {
  const dispatch = useDispatch()
  const { network } = useServices().adapters

  useEffect(() => network.subscribeToNetwork((hasNetwork) => dispatch(networkChanged(hasNetwork))), [dispatch, network])

  useEffect(() => {
    // iOS reports 'inactive' under a permission prompt or Control Center, where the app keeps running.
    const subscription = AppState.addEventListener('change', (appState) => dispatch(foregroundChanged(appState !== 'background')))
    return () => subscription.remove()
  }, [dispatch])
}
