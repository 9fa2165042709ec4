// The search field, the sorts and the active filters of a record list.

import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ButtonRow } from '#booth/components/common/button.jsx'
import { Chip, ChipGroup } from '#booth/components/common/chip.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { SearchField } from '#booth/components/common/search-field.jsx'
import { SORT_NAMES } from '#shared/crate/sort-records.js'
import { BIN_SIZE } from '#shared/stats/crate-stats.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

function FilterChips ({ listParams: { genre, decade, bpm }, setListParams }) {
  const { t } = useTranslation()
  const filters = [
    genre.length > 0 && { label: genre.length === 1 ? genre[0] : t('crate.list.genres', { count: genre.length }), removal: { genre: [] } },
    decade !== null && { label: t('crate.list.decade', { decade }), removal: { decade: null } },
    bpm !== null && { label: t('common.bpm', { bpm: `${bpm}–${bpm + BIN_SIZE - 1}` }), removal: { bpm: null } }
  ].filter(Boolean)
  if (filters.length === 0) return null

  return (
    <ButtonRow style={styles.filters}>
      {filters.map(({ label, removal }) => (
        <Chip
          key={label}
          icon='close'
          label={label}
          aria-label={t('crate.list.removeFilter', { label })}
          isSelected
          onPress={() => setListParams(removal)}
        />
      ))}
    </ButtonRow>
  )
}

export function ListToolbar ({ view: { listParams, setListParams }, searchAccessory, onStartSelection }) {
  const { t } = useTranslation()
  const sortOptions = SORT_NAMES.map((sortName) => ({ value: sortName, label: t(`crate.sorts.${sortName}`) }))
  return (
    <View>
      <SearchField
        label={t('crate.list.search')}
        value={listParams.query}
        trailing={searchAccessory}
        style={styles.search}
        onChangeText={(query) => setListParams({ query })}
      />
      <View style={styles.sortRow}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.sorts}>
          <ChipGroup
            label={t('crate.list.sortBy')}
            isLabelHidden
            options={sortOptions}
            value={listParams.sort}
            onChange={(sort) => setListParams({ sort })}
          />
        </ScrollView>
        {onStartSelection && (
          <IconButton icon='checkbox-multiple-marked-outline' label={t('crate.selection.start')} color='textMuted' onPress={onStartSelection} />
        )}
      </View>
      <FilterChips listParams={listParams} setListParams={setListParams} />
    </View>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.lg },
  sortRow: { flexDirection: 'row', alignItems: 'center', paddingTop: 6, paddingBottom: SPACE.xs },
  sorts: { alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACE.lg },
  filters: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm }
})
