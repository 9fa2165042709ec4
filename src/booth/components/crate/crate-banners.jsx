import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Banner } from '#booth/components/common/banner.jsx'
import { UpgradeBanner } from '#booth/components/plan/upgrade-controls.jsx'
import { useNowMs } from '#booth/hooks/use-now-ms.js'
import { PATHS } from '#booth/routes.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectPendingEdits, selectRefusedEdits } from '#booth/store/edit-queue.js'
import { PLAN_LIMITS } from '#shared/plans/plans.js'

// Online, an edit is normally sent within a second, so the banner reports only one that has waited longer.
const SLOW_EDIT_MS = 15_000

/** Reports refused edits, else unsent ones, else that the app is offline, with offlineText. */
export function SyncBanner ({ offlineText }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isOnline = useSelector(selectIsOnline)
  const pendingEdits = useSelector(selectPendingEdits)
  const refusedCount = useSelector(selectRefusedEdits).length
  const nowMs = useNowMs(SLOW_EDIT_MS)
  const reviewProps = { actionLabel: t('crate.sync.review'), onAction: () => navigate(PATHS.pendingEdits) }

  if (refusedCount > 0) return <Banner tone='error' text={t('crate.sync.refused', { count: refusedCount })} {...reviewProps} />
  if (pendingEdits.length > 0 && (!isOnline || nowMs - pendingEdits[0].queuedAtMs > SLOW_EDIT_MS)) {
    return (
      <Banner
        icon='cloud-upload-outline'
        text={t(isOnline ? 'crate.sync.sending' : 'crate.sync.waiting', { count: pendingEdits.length })}
        {...reviewProps}
      />
    )
  }
  return isOnline ? null : <Banner icon='cloud-off-outline' text={offlineText ?? t('crate.sync.offline')} />
}

/** Says what a downgrade made read-only. subject is a key of `crate.readOnly`. */
export function ReadOnlyBanner ({ subject, count }) {
  const { t } = useTranslation()
  return <UpgradeBanner reason='readOnly' text={t(`crate.readOnly.${subject}`, { count, ...PLAN_LIMITS.free })} />
}
