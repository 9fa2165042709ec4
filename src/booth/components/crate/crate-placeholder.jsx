import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { SkeletonRows } from '#booth/components/common/skeleton.jsx'
import { ScreenScroll } from '#booth/components/layout/screen.jsx'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectCrateSyncError, selectIsCrateLoaded } from '#booth/store/crate.js'

/** The body of a screen that has nothing to list: children once the crate has loaded, else why it has not. */
export function CratePlaceholder ({ children }) {
  const { t } = useTranslation()
  const isLoaded = useSelector(selectIsCrateLoaded)
  const isOnline = useSelector(selectIsOnline)
  const syncError = useSelector(selectCrateSyncError)

  if (isLoaded) return <ScreenScroll>{children}</ScreenScroll>
  if (isOnline && !syncError) return <SkeletonRows />
  return (
    <ScreenScroll>
      <EmptyState
        icon='cloud-off-outline'
        title={t('crate.notLoaded.title')}
        text={t(isOnline ? 'crate.notLoaded.error' : 'crate.notLoaded.offline')}
      />
    </ScreenScroll>
  )
}
