// The page's one source of network and visibility transitions. Its subscriptions last as long as the page.

import { subscribeToModuleRetries } from '#guest/backend/load-module.js'

/** Calls onChange({ source, isConnected }) when the browser goes offline or online, or a chunk fails to load. */
export function subscribeToConnection (onChange) {
  const reportNetwork = () => onChange({ source: 'network', isConnected: navigator.onLine })
  window.addEventListener('online', reportNetwork)
  window.addEventListener('offline', reportNetwork)
  subscribeToModuleRetries((isRetrying) => onChange({ source: 'modules', isConnected: !isRetrying }))
}

/** Calls onResume when the tab becomes visible again, or the network returns. */
export function subscribeToResume (onResume) {
  window.addEventListener('online', () => onResume())
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') onResume()
  })
}
