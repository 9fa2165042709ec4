import { useEffect } from 'react'
import { useSelector, useStore } from 'react-redux'

import { selectBoothId } from '#booth/store/account.js'
import { startCrateSync } from '#booth/sync/crate-sync.js'

import { useServices } from './use-services.js'

export function useCrateSync () {
  const store = useStore()
  const { backend, adapters } = useServices()
  const boothId = useSelector(selectBoothId)

  useEffect(() => {
    if (boothId) return startCrateSync({ store, backend, adapters, boothId })
  }, [store, backend, adapters, boothId])
}
