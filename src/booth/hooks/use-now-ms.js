import { useEffect, useState } from 'react'

/** Returns the current time, renewed every intervalMs. */
export function useNowMs (intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])
  return nowMs
}
