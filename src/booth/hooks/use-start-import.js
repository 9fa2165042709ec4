import { useStore } from 'react-redux'
import { generatePath, useLocation, useNavigate } from 'react-router-native'

import { PATHS } from '#booth/routes.js'
import { selectTopPath } from '#booth/store/navigation.js'

import { useIdempotentCall } from './use-idempotent-call.js'

/** Allows for a 5 MB upload on a slow connection, or a playlist of 100 pages. */
export const IMPORT_CALL_OPTIONS = { timeoutMs: 180_000 }

/** Returns startImport(input), which calls functionName and replaces the screen with the import's progress. */
export function useStartImport (functionName) {
  const store = useStore()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const callFunction = useIdempotentCall({ functionName, idName: 'importId', callOptions: IMPORT_CALL_OPTIONS })

  return async function startImport (input) {
    const importId = await callFunction(input)

    const isScreenStillOpen = selectTopPath(store.getState()) === pathname
    if (isScreenStillOpen) navigate(generatePath(PATHS.import, { importId }), { replace: true })
  }
}
