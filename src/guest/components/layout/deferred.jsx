import { createContext, use, useEffect, useState } from 'react'

import { loadDeferredModule } from '#guest/backend/load-module.js'

const DeferredModuleContext = createContext(null)

export function DeferredProvider ({ children }) {
  const [deferredModule, setDeferredModule] = useState(null)
  useEffect(() => { loadDeferredModule().then(setDeferredModule) }, [])
  return <DeferredModuleContext value={deferredModule}>{children}</DeferredModuleContext>
}

/**
 * Returns a component that renders the export of deferred.js named exportName, and its `fallback` prop until that has
 * loaded. Unlike a lazy component, it renders the same on the server and during hydration.
 */
export function createDeferredComponent (exportName) {
  return function DeferredComponent ({ fallback = null, ...props }) {
    const Component = use(DeferredModuleContext)?.[exportName]
    return Component ? <Component {...props} /> : fallback
  }
}
