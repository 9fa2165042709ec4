import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { PinnedBanners } from '#booth/components/common/pinned-banners.jsx'
import { ReadOnlyBanner, SyncBanner } from '#booth/components/crate/crate-banners.jsx'
import { CratePlaceholder } from '#booth/components/crate/crate-placeholder.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { SetRow } from '#booth/components/sets/set-row.jsx'
import { useNewSetSheet } from '#booth/components/sets/use-new-set-sheet.jsx'
import { PATHS } from '#booth/routes.js'
import { selectMaxDocumentCount, selectReadOnlySetIds, selectSets } from '#booth/store/crate.js'
import { SPACE } from '#shared/theme/tokens.js'

export function SetsScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const sets = useSelector(selectSets)
  const maxCount = useSelector((state) => selectMaxDocumentCount(state, 'sets'))
  const readOnlyCount = useSelector(selectReadOnlySetIds).size
  const { startNewSet, newSetSheet } = useNewSetSheet({ onCreated: (setId) => navigate(generatePath(PATHS.set, { setId })) })
  const hasSets = sets.length > 0
  const countText = maxCount === Infinity ? String(sets.length) : `${sets.length}/${maxCount}`

  return (
    <Screen
      title={t('crate.sets.title')}
      titleDetail={hasSets && countText}
      actions={hasSets && <Button label={t('crate.sets.new')} icon='plus' variant='primary' size='small' onPress={startNewSet} />}
    >
      <PinnedBanners>
        <SyncBanner offlineText={t('crate.sets.offline')} />
        {readOnlyCount > 0 && <ReadOnlyBanner subject='sets' count={readOnlyCount} />}
      </PinnedBanners>
      {hasSets && (
        <FlashList
          data={sets}
          keyExtractor={(set) => set.id}
          renderItem={({ item }) => <SetRow set={item} />}
          ListHeaderComponent={<SetRow set={null} />}
          ListFooterComponent={<AppText variant='secondary' color='textMuted' style={styles.hint}>{t('crate.sets.hint')}</AppText>}
        />
      )}
      {!hasSets && (
        <CratePlaceholder>
          <EmptyState icon='view-grid-outline' title={t('crate.sets.emptyTitle')} text={t('crate.sets.emptyText')}>
            <Button label={t('crate.sets.new')} icon='plus' variant='primary' onPress={startNewSet} />
          </EmptyState>
        </CratePlaceholder>
      )}
      {newSetSheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: { padding: SPACE.lg }
})
