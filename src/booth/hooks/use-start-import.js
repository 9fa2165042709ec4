import { nanoid } from '@reduxjs/toolkit'
import { useRef } from 'react'
import { shallowEqual, useStore } from 'react-redux'
import { generatePath, useLocation, useNavigate } from 'react-router-native'

import { PATHS } from '#booth/routes.js'
import { selectTopPath } from '#booth/store/navigation.js'

import { useServices } from './use-services.js'

/** Allows for a 5 MB upload on a slow connection, or a playlist of 100 pages. */
export const IMPORT_CALL_OPTIONS = { timeoutMs: 180_000 }

/** Returns startImport(input), which calls functionName and replaces the screen with the import's progress. */
export function useStartImport (functionName) {
  const { backend } = useServices()
  const store = useStore()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const lastRequestRef = useRef(null)

  return async function startImport (input) {
    // The same input keeps its importId, so a retry after a lost response does not start a second import.
    if (!shallowEqual(lastRequestRef.current?.input, input)) lastRequestRef.current = { input, importId: nanoid() }
    const { importId } = lastRequestRef.current
    await backend.callFunction(functionName, { ...input, importId }, IMPORT_CALL_OPTIONS)

    const isScreenStillOpen = selectTopPath(store.getState()) === pathname
    if (isScreenStillOpen) navigate(generatePath(PATHS.import, { importId }), { replace: true })
  }
}
