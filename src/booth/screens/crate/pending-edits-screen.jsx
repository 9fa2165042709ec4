import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { UnsentEditRow } from '#booth/components/crate/unsent-edit-row.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useScreen } from '#booth/hooks/use-screen.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectPendingEdits, selectRefusedEdits } from '#booth/store/edit-queue.js'

export function PendingEditsScreen () {
  const { t } = useTranslation()
  const { goBack } = useScreen()
  const isOnline = useSelector(selectIsOnline)
  const edits = [...useSelector(selectRefusedEdits), ...useSelector(selectPendingEdits)]

  return (
    <Screen title={t('crate.edits.title')}>
      {!isOnline && <Banner icon='cloud-off-outline' text={t('crate.sync.offline')} />}
      {edits.length > 0 && (
        <FlashList data={edits} keyExtractor={(edit) => edit.operationId} renderItem={({ item }) => <UnsentEditRow edit={item} />} />
      )}
      {edits.length === 0 && (
        <ScreenScroll>
          <EmptyState icon='cloud-check-outline' title={t('crate.edits.emptyTitle')} text={t('crate.edits.emptyText')}>
            <Button label={t('common.done')} onPress={goBack} />
          </EmptyState>
        </ScreenScroll>
      )}
    </Screen>
  )
}
