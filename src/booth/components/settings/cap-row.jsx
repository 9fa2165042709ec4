// The cap on each guest's cues in a night: 1 to MAX_CAP_PER_GUEST, or off.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Chip } from '#booth/components/common/chip.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { MAX_CAP_PER_GUEST } from '#shared/schemas/booth.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

const CAP_VALUES = [null, ...Array.from({ length: MAX_CAP_PER_GUEST }, (_, index) => index + 1)]

export function CapRow ({ capPerGuest, onChange }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const { closeThenRun, handleHidden } = useSheetAction(() => setIsOpen(false))
  const title = t('settings.cap.title')
  const formatCap = (cap) => cap === null ? t('settings.cap.off') : String(cap)

  return (
    <>
      <ListRow label={title} value={formatCap(capPerGuest)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)} onHidden={handleHidden}>
        <AppText color='textMuted'>{t('settings.cap.text')}</AppText>
        <View role='radiogroup' aria-label={title} style={styles.grid}>
          {CAP_VALUES.map((cap) => (
            <Chip
              key={String(cap)}
              role='radio'
              aria-checked={cap === capPerGuest}
              label={formatCap(cap)}
              isSelected={cap === capPerGuest}
              style={[styles.cell, cap === null && styles.fullRowCell]}
              onPress={() => closeThenRun(() => onChange(cap))}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  // Five cells fit in a row at every width.
  cell: { flexGrow: 1, flexBasis: '17%', minHeight: MIN_TOUCH_SIZE },
  fullRowCell: { flexBasis: '100%' }
})
