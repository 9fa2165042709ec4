// Adds records by scanning one sleeve after another.

import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { BarcodeForm } from '#booth/components/add/barcode-form.jsx'
import { ScanRow } from '#booth/components/add/scan-row.jsx'
import { Viewfinder } from '#booth/components/add/viewfinder.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useBarcodeScans } from '#booth/hooks/use-barcode-scans.js'
import { SPACE } from '#shared/theme/tokens.js'

export function BarcodeScreen () {
  const { t } = useTranslation()
  const { scans, addScan, removeScan, handleDetection } = useBarcodeScans()
  const addedCount = scans.filter((scan) => scan.status === 'added').length

  const inputs = (
    <>
      <Viewfinder onScan={handleDetection} />
      <BarcodeForm style={styles.form} onSubmit={addScan} />
    </>
  )

  return (
    <Screen title={t('add.barcode.title')} titleDetail={addedCount > 0 && `+${addedCount}`}>
      <FlatList
        data={scans}
        keyExtractor={(scan) => scan.barcode}
        renderItem={({ item: scan }) => <ScanRow scan={scan} onRetry={addScan} onRemove={removeScan} />}
        ListHeaderComponent={inputs}
        ListEmptyComponent={<EmptyState title={t('add.barcode.empty.title')} text={t('add.barcode.empty.text')} />}
        // Android would otherwise detach the camera's surface when it scrolls out of view.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  list: { flexGrow: 1 }
})
