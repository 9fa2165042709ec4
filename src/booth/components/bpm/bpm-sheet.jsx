import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { selectIsOwner } from '#booth/store/account.js'
import { updateRecord } from '#booth/store/crate-edits.js'
import { selectPlayingCue } from '#booth/store/queue.js'

export function formatBpmReading (bpm) {
  return bpm === null ? '—' : String(bpm)
}

export function BpmSheet ({ isOpen, roomBpm, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOwner = useSelector(selectIsOwner)
  const playingCue = useSelector(selectPlayingCue)
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const { bpm, multiplier, setMultiplier, stopListening } = roomBpm

  const [saveBpm] = useAsyncAction(async () => {
    await dispatch(updateRecord({ recordId: playingCue.recordId, fields: { bpm } }))
    showToast({ text: t('cue.bpm.saved', { bpm }) })
  })

  return (
    <Sheet isOpen={isOpen} title={t('cue.bpm.title')} onClose={onClose} onHidden={handleHidden}>
      <LivePanel>
        <LiveLabel text={t('cue.bpm.listening')} />
        <View style={styles.reading}>
          <Button
            label='÷2'
            aria-label={t('cue.bpm.halve')}
            isDisabled={bpm === null || multiplier < 1}
            onPress={() => setMultiplier(multiplier / 2)}
          />
          <AppText variant='hero' testID='bpm-reading'>{formatBpmReading(bpm)}</AppText>
          <Button
            label='×2'
            aria-label={t('cue.bpm.double')}
            isDisabled={bpm === null || multiplier > 1}
            onPress={() => setMultiplier(multiplier * 2)}
          />
        </View>
      </LivePanel>
      <AppText variant='secondary' color='textMuted'>{t('cue.bpm.privacy')}</AppText>
      {isOwner && playingCue && (
        <Button
          label={t('cue.bpm.save', { title: playingCue.title })}
          variant='primary'
          size='large'
          isDisabled={bpm === null}
          onPress={() => closeThenRun(saveBpm)}
        />
      )}
      <Button label={t('cue.bpm.stop')} icon='microphone-off' onPress={() => closeThenRun(stopListening)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
