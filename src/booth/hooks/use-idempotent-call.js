import { nanoid } from '@reduxjs/toolkit'
import { useRef } from 'react'
import { shallowEqual } from 'react-redux'

import { useServices } from './use-services.js'

/**
 * Returns callFunction(input), which calls functionName with a generated id under idName and resolves to that id.
 * After a failure the same input keeps its id, so the server ignores the retry of a call whose response was lost.
 */
export function useIdempotentCall ({ functionName, idName, callOptions }) {
  const { backend } = useServices()
  const unconfirmedCallRef = useRef(null)

  return async function callFunction (input) {
    if (!shallowEqual(unconfirmedCallRef.current?.input, input)) unconfirmedCallRef.current = { input, id: nanoid() }
    const { id } = unconfirmedCallRef.current
    await backend.callFunction(functionName, { ...input, [idName]: id }, callOptions)
    unconfirmedCallRef.current = null
    return id
  }
}
