import { FlashList } from '@shopify/flash-list'
import { memo, useCallback, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { CrateRow } from './crate-row.jsx'
import { IndexScrubber } from './index-scrubber.jsx'

const MIN_SCRUBBER_RECORD_COUNT = 20
// FlashList would keep the first visible row in view, which hides a record that was just added above it.
const SCROLL_ANCHORING = { disabled: true }

const getRecordId = (record) => record.id

/** The virtualized rows and their index scrubber. A change of query or sortName scrolls to the top. */
export const RecordList = memo(function RecordList ({ records, sections, query, sortName, selectedIds, onPress, onLongPress }) {
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [query, sortName])

  const renderRow = useCallback(({ item: record }) => (
    <CrateRow record={record} query={query} isChecked={selectedIds?.has(record.id)} onPress={onPress} onLongPress={onLongPress} />
  ), [query, selectedIds, onPress, onLongPress])

  return (
    <View style={styles.columns}>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={records}
          keyExtractor={getRecordId}
          renderItem={renderRow}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'
        />
      </View>
      {sections.length > 1 && records.length >= MIN_SCRUBBER_RECORD_COUNT && (
        <IndexScrubber key={sortName} sections={sections} onSelect={(index) => listRef.current.scrollToIndex({ index, animated: false })} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 }
})
