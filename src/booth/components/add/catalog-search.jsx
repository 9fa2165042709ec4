// A search of the catalogs in all its states. Adding a record and choosing a match differ only in their rows.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ChipGroup } from '#booth/components/common/chip.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { SearchField } from '#booth/components/common/search-field.jsx'
import { SkeletonRows } from '#booth/components/common/skeleton.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { useCatalogSearch } from '#booth/hooks/use-catalog-search.js'
import { getErrorText } from '#booth/i18n/error-text.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'
import { normalizeUserText, truncateText } from '#shared/text/user-text.js'
import { SPACE } from '#shared/theme/tokens.js'

function getAlbumProvider (album) {
  if (album.appleAlbumId) return 'apple'
  return album.deezerAlbumId ? 'deezer' : 'discogs'
}

function SearchPlaceholder ({ search, fallbackAction }) {
  const { t } = useTranslation()
  if (!search.isOnline) {
    return <EmptyState icon='wifi-off' title={t('add.search.offline.title')} text={t('add.search.offline.text')}>{fallbackAction}</EmptyState>
  }
  if (!search.hasText) return <EmptyState icon='album' title={t('add.search.start.title')} text={t('add.search.start.text')} />
  if (search.isLoading) return <SkeletonRows />
  if (!search.error) {
    return <EmptyState icon='magnify-close' title={t('add.search.empty.title')} text={t('crate.noResults.text')}>{fallbackAction}</EmptyState>
  }
  return (
    <EmptyState icon='alert-circle-outline' title={t('add.search.failed')} text={getErrorText({ t, error: search.error })}>
      <Button variant='primary' label={t('common.retry')} onPress={() => search.refetch()} />
    </EmptyState>
  )
}

/** The next page loads on a press, not on scroll, because every page spends provider quota. */
function ResultsFooter ({ search: { error, isLoading, isLastPageRedundant, hasNextPage, fetchNextPage } }) {
  const { t } = useTranslation()
  const hasFailed = Boolean(error) && !isLoading
  const noticeText = !hasFailed && isLastPageRedundant ? t('add.search.noNewAlbums') : null
  useAnnouncement(noticeText)
  return (
    <View style={styles.footer}>
      {hasFailed && <ErrorBanner error={error} />}
      {Boolean(noticeText) && <AppText variant='secondary' color='textMuted' isCentered aria-live='polite'>{noticeText}</AppText>}
      {hasNextPage && <Button label={t(hasFailed ? 'common.retry' : 'add.search.showMore')} isPending={isLoading} onPress={() => fetchNextPage()} />}
    </View>
  )
}

/** renderAlbum(album) returns a result's row. fallbackAction is the button offered when a search cannot help. */
export function CatalogSearch ({ initialText = '', fallbackAction, renderAlbum }) {
  const { t } = useTranslation()
  const [inputText, setInputText] = useState(initialText)
  const [isDiscogsOnly, setIsDiscogsOnly] = useState(false)
  const search = useCatalogSearch({ text: truncateText({ text: normalizeUserText(inputText), maxLength: TEXT_LIMITS.recordText }), isDiscogsOnly })
  const providers = search.albums.map(getAlbumProvider)
  const catalogOptions = [{ value: false, label: t('add.search.allCatalogs') }, { value: true, label: t('add.search.discogsOnly') }]

  function renderResult ({ item: album, index }) {
    const isFirstOfProvider = providers[index] !== providers[index - 1]
    return (
      <>
        {isFirstOfProvider && (
          <AppText variant='label' color='textMuted' role='heading' style={styles.provider}>{t(`add.sources.${providers[index]}`)}</AppText>
        )}
        {renderAlbum(album)}
      </>
    )
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('add.search.field')} value={inputText} autoFocus={!initialText} onChangeText={setInputText} />
        <ChipGroup label={t('add.search.catalog')} isLabelHidden options={catalogOptions} value={isDiscogsOnly} onChange={setIsDiscogsOnly} />
      </View>
      <FlatList
        testID='catalog-results'
        data={search.albums}
        renderItem={renderResult}
        keyExtractor={(album) => [album.appleAlbumId, album.deezerAlbumId, album.discogsId].join()}
        ListEmptyComponent={<SearchPlaceholder search={search} fallbackAction={fallbackAction} />}
        ListFooterComponent={search.albums.length > 0 ? <ResultsFooter search={search} /> : null}
        contentContainerStyle={styles.results}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
      />
    </>
  )
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  results: { flexGrow: 1 },
  footer: { gap: SPACE.md, padding: SPACE.lg },
  provider: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md }
})
