// A screen that lists records, with search, sorts and multi-select.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { PinnedBanners } from '#booth/components/common/pinned-banners.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { formatCount } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { CratePlaceholder } from './crate-placeholder.jsx'
import { RecordBrowser } from './record-browser.jsx'
import { SelectAllButton } from './select-all-button.jsx'
import { SelectionActions } from './selection-actions.jsx'
import { useRecordSelection } from './use-record-selection.js'
import { useRecordView } from './use-record-view.js'

/** title, actions and footer are the Screen's, outside selection mode. setId is given when records are those of a set. */
export function RecordListScreen ({ records, setId, banners, emptyState, searchAccessory, title, actions, footer }) {
  const { t } = useTranslation()
  const hasCount = !useLayout().isCompact && records.length > 0
  const view = useRecordView(records)
  const selection = useRecordSelection({ records })
  const { selectedIds, endSelection } = selection

  const screenProps = selectedIds
    ? {
        title: t('crate.selection.count', { count: selectedIds.size }),
        actions: <SelectAllButton records={view.records} selection={selection} />,
        footer: <SelectionActions recordIds={[...selectedIds]} setId={setId} onDone={endSelection} />,
        onBack: endSelection
      }
    : { title, titleDetail: hasCount ? formatCount(view.records.length) : null, actions, footer }

  return (
    <Screen {...screenProps}>
      <View style={styles.content}>
        <PinnedBanners>{banners}</PinnedBanners>
        <View style={styles.list}>
          {records.length > 0
            ? <RecordBrowser view={view} selection={selection} searchAccessory={searchAccessory} />
            : <CratePlaceholder>{emptyState}</CratePlaceholder>}
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACE.sm },
  list: { flex: 1 }
})
