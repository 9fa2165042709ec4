import { useState } from 'react'
import { useDispatch } from 'react-redux'

/**
 * Tracks one thunk at a time. `sendRequest(thunk)` resolves to whether the thunk succeeded. An error is returned only
 * while resetKey has the value that it had when the request was sent.
 */
export function useRequest ({ resetKey } = {}) {
  const dispatch = useDispatch()
  const [isPending, setIsPending] = useState(false)
  const [failure, setFailure] = useState(null)

  async function sendRequest (thunk) {
    if (isPending) return false
    setIsPending(true)
    setFailure(null)
    const nextFailure = await dispatch(thunk).then(() => null, (error) => ({ error, resetKey }))
    setIsPending(false)
    setFailure(nextFailure)
    return nextFailure === null
  }

  return { isPending, error: failure && failure.resetKey === resetKey ? failure.error : null, sendRequest }
}
