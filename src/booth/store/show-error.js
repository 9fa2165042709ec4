import { showToast } from '#booth/components/common/toast.jsx'
import { getErrorText } from '#booth/i18n/error-text.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

import { getUpgradeReason, upgradeOpened } from './upgrade.js'

/** Tells the operator of a failed action: the upgrade sheet for a plan limit, else a toast. */
export function showError (error) {
  return (dispatch, getState, { i18n, adapters }) => {
    if (getErrorCode(error) === ERROR_CODES.UNKNOWN) adapters.crashReporter.captureError(error)

    const upgradeReason = getUpgradeReason(error)
    if (upgradeReason) dispatch(upgradeOpened(upgradeReason))
    else showToast({ text: getErrorText({ t: i18n.t, error }), isError: true })
  }
}
