import { useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { showError } from '#booth/store/show-error.js'
import { getUpgradeReason } from '#booth/store/upgrade.js'

/**
 * Returns `[runAction, { isPending, error }]`. runAction ignores a second tap while the first is pending, and never
 * rejects. A failure is shown as a toast unless hasInlineError; a plan limit always opens the upgrade sheet.
 */
export function useAsyncAction (action, { hasInlineError = false } = {}) {
  const dispatch = useDispatch()
  const isPendingRef = useRef(false)
  const [status, setStatus] = useState({ isPending: false, error: null })

  async function runAction (...values) {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setStatus({ isPending: true, error: null })
    try {
      await action(...values)
      setStatus({ isPending: false, error: null })
    } catch (error) {
      setStatus({ isPending: false, error })
      if (!hasInlineError || getUpgradeReason(error)) dispatch(showError(error))
    } finally {
      isPendingRef.current = false
    }
  }

  return [runAction, status]
}
