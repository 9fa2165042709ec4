import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** Returns `{ backend, adapters, config, i18n }`, the only way from a component to Firebase or the device. */
export function useServices () {
  return useContext(ServicesContext)
}
