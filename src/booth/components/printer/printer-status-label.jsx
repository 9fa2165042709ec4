import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { selectPrinterStatus } from '#booth/store/tickets.js'

const COLORS_BY_STATUS = { ready: 'success', failing: 'warning' }

export function PrinterStatusLabel () {
  const { t } = useTranslation()
  const status = useSelector(selectPrinterStatus)
  const color = COLORS_BY_STATUS[status]
  return (
    <View style={styles.label}>
      {Boolean(color) && <Icon name='circle' size={10} color={color} />}
      <AppText variant='secondary' color={color ?? 'textMuted'} style={styles.text}>{t(`device.printer.status.${status}`)}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '50%' },
  text: { flexShrink: 1 }
})
