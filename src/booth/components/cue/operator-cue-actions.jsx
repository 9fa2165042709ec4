import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { createOperatorCue, playCue } from '#booth/store/cue-actions.js'
import { selectPlayingCue, selectWaitingCues } from '#booth/store/queue.js'

/** Plays or cues one of the operator's own picks. If the record is already waiting, Play now plays that cue. */
export function OperatorCueActions ({ recordId, trackPosition = null }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const playingCue = useSelector(selectPlayingCue)
  const waitingCues = useSelector(selectWaitingCues)
  const waitingIndex = waitingCues.findIndex((cue) => cue.recordId === recordId)
  const isWaiting = waitingIndex !== -1
  const isPlaying = playingCue?.recordId === recordId && (trackPosition === null || playingCue.trackPosition === trackPosition)

  const [createCue, { isPending }] = useAsyncAction(({ shouldPlayNow }) => (
    dispatch(createOperatorCue({ recordId, trackPosition, shouldPlayNow }))
  ))
  const isDisabled = !isOnline || isPending

  return (
    <ButtonRow>
      <Button
        label={t(isPlaying ? 'cue.nowPlaying' : 'cue.playNow')}
        icon='play'
        variant='primary'
        isDisabled={isDisabled || isPlaying}
        style={styles.button}
        onPress={() => isWaiting ? dispatch(playCue(waitingCues[waitingIndex])) : createCue({ shouldPlayNow: true })}
      />
      <Button
        label={isWaiting ? t('cue.waitingAt', { position: waitingIndex + 1 }) : t('cue.addToCue')}
        icon={isWaiting ? 'check' : 'playlist-plus'}
        isDisabled={isDisabled || isWaiting}
        style={styles.button}
        onPress={() => createCue({ shouldPlayNow: false })}
      />
    </ButtonRow>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
})
