// The page's one source of network and visibility transitions. Its subscriptions last as long as the page.

export function subscribeToNetwork (onChange) {
  const reportNetwork = () => onChange(navigator.onLine)
  window.addEventListener('online', reportNetwork)
  window.addEventListener('offline', reportNetwork)
}

/** Calls onResume when the tab becomes visible again, or the network returns. */
export function subscribeToResume (onResume) {
  window.addEventListener('online', () => onResume())
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') onResume()
  })
}
