// The room tempo on the Cue screen: a readout on the now-playing card, otherwise a chip. Both take useRoomBpm's result.

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Chip } from '#booth/components/common/chip.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useServices } from '#booth/hooks/use-services.js'
import { SPACE } from '#shared/theme/tokens.js'

import { formatBpmReading } from './bpm-sheet.jsx'

export function BpmChip ({ roomBpm, onOpenSheet }) {
  const { t } = useTranslation()
  const { systemSettings } = useServices().adapters
  const chipsByStatus = {
    denied: { icon: 'microphone-off', label: t('cue.bpm.denied'), onPress: () => systemSettings.openSettings() },
    off: { icon: 'microphone-outline', label: t('cue.bpm.start'), onPress: roomBpm.startListening },
    listening: { icon: 'waveform', label: t('cue.bpm.reading', { bpm: formatBpmReading(roomBpm.bpm) }), onPress: onOpenSheet }
  }
  return <Chip style={styles.chip} {...chipsByStatus[roomBpm.status]} />
}

export function BpmReadout ({ roomBpm, onOpenSheet }) {
  const { t } = useTranslation()
  if (roomBpm.status === 'off') {
    return (
      <Touchable hitSlop={SPACE.sm} style={[styles.readout, styles.centered]} onPress={() => roomBpm.startListening()}>
        <Icon name='microphone-outline' size={16} />
        <AppText variant='liveLabel' isAccessory>{t('cue.bpm.start')}</AppText>
      </Touchable>
    )
  }

  const reading = formatBpmReading(roomBpm.bpm)
  return (
    <Touchable aria-label={t('cue.bpm.reading', { bpm: reading })} hitSlop={SPACE.sm} style={styles.readout} onPress={onOpenSheet}>
      <AppText variant='liveLabel' color='textMuted' isAccessory>{t('cue.bpm.room')}</AppText>
      <AppText variant='headline'>{reading}</AppText>
      <AppText variant='liveLabel' color='textMuted' isAccessory>{t('cue.bpm.unit')}</AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: SPACE.md, marginHorizontal: SPACE.lg },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: 6, minHeight: 28, marginHorizontal: -SPACE.sm, paddingHorizontal: SPACE.sm },
  centered: { alignItems: 'center' }
})
