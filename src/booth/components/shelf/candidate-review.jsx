// The candidates of a photo, to confirm one by one or all at once.

import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { OfflineImportBanner } from '#booth/components/imports/offline-import-banner.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { CandidateRow } from './candidate-row.jsx'
import { PhotoOverview } from './photo-overview.jsx'
import { ReviewFooter } from './review-footer.jsx'

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 }

function ReviewSummary ({ candidates, setConfirmed }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const addableCandidates = candidates.filter(({ status }) => status === 'suggested' || status === 'confirmed')
  const hasSuggestion = addableCandidates.some(({ status }) => status === 'suggested')
  return (
    <View style={styles.summary}>
      <AppText variant='label' color='textMuted' style={styles.summaryText}>
        {t('shelf.review.summary', { spineCount: candidates.length, matchCount: candidates.filter(({ album }) => album).length })}
      </AppText>
      {addableCandidates.length > 0 && (
        <Button
          size='small'
          label={t(hasSuggestion ? 'shelf.review.confirmAll' : 'shelf.review.clearAll')}
          onPress={() => setConfirmed(addableCandidates, hasSuggestion)}
        />
      )}
    </View>
  )
}

/** Other props are ReviewFooter's. */
export function CandidateReview ({ photo, candidates, setConfirmed, onCorrect, onRetry, onRetake, ...footerProps }) {
  const styles = useStyles()
  const { t } = useTranslation()
  // With large text the overview would leave no height for the list.
  const hasOverview = !useLayout().isLargeText
  const [visibleNumbers, setVisibleNumbers] = useState([])
  const handleViewableChange = useCallback(({ viewableItems }) => setVisibleNumbers(viewableItems.map(({ item }) => item.number)), [])
  const confirmedAlbums = candidates.filter(({ status }) => status === 'confirmed').map(({ album }) => album)
  const isSearchIncomplete = candidates.some((candidate) => candidate.isSearchIncomplete && !candidate.album)

  function renderCandidate ({ item: candidate }) {
    const toggleCandidate = () => setConfirmed([candidate], candidate.status !== 'confirmed')
    return <CandidateRow photo={photo} candidate={candidate} onToggle={toggleCandidate} onCorrect={() => onCorrect(candidate)} />
  }

  const listFooter = (
    <View style={styles.listFooter}>
      <AppText variant='secondary' color='textMuted' isCentered>{t('shelf.review.missedHint')}</AppText>
      {confirmedAlbums.length === 0 && <Button icon='camera-outline' label={t('shelf.retake')} onPress={onRetake} />}
    </View>
  )

  return (
    <Screen title={t('shelf.title')} footer={<ReviewFooter albums={confirmedAlbums} {...footerProps} />}>
      <OfflineImportBanner />
      {hasOverview && <PhotoOverview photo={photo} candidates={candidates} visibleNumbers={visibleNumbers} />}
      <ReviewSummary candidates={candidates} setConfirmed={setConfirmed} />
      <FlatList
        data={candidates}
        renderItem={renderCandidate}
        keyExtractor={({ number }) => String(number)}
        ListHeaderComponent={isSearchIncomplete
          ? <Banner text={t('shelf.review.searchIncomplete')} actionLabel={t('common.retry')} onAction={onRetry} />
          : null}
        ListFooterComponent={listFooter}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableChange}
      />
    </Screen>
  )
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  summaryText: { flex: 1 },
  listFooter: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl }
}))
