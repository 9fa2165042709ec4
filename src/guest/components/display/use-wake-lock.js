import { useEffect } from 'react'

/** Keeps the screen on, where the browser allows it. The browser releases the lock each time that the page is hidden. */
export function useWakeLock () {
  useEffect(() => {
    function requestWakeLock () {
      if (document.visibilityState === 'visible') navigator.wakeLock?.request().catch(console.warn)
    }
    requestWakeLock()
    document.addEventListener('visibilitychange', requestWakeLock)
    return () => document.removeEventListener('visibilitychange', requestWakeLock)
  }, [])
}
