// Listens to the room while BPM detection is on and the app is in the foreground.

import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectIsForeground } from '#booth/store/connection.js'
import { preferencesChanged, selectPreferences } from '#booth/store/preferences.js'
import { selectPlayingCue } from '#booth/store/queue.js'
import { showError } from '#booth/store/show-error.js'
import { createBpmTracker } from '#shared/bpm/bpm-tracker.js'
import { ANALYSIS_SAMPLE_RATE } from '#shared/bpm/onset-detector.js'

/** Reads the permission again on each return to the app, since the operator may have changed it in system settings. */
function useMicrophonePermission (isForeground) {
  const { microphone } = useServices().adapters
  const [permission, setPermission] = useState('undetermined')

  useEffect(() => {
    if (!isForeground) return
    // Android reports a permanent refusal as undetermined, which must not replace a refusal that a request returned.
    microphone.fetchPermission().then((value) => value !== 'undetermined' && setPermission(value))
  }, [microphone, isForeground])

  return { permission, requestPermission: async () => setPermission(await microphone.requestPermission()) }
}

function getStatus ({ permission, isBpmEnabled }) {
  if (permission === 'denied') return 'denied'
  return isBpmEnabled && permission === 'granted' ? 'listening' : 'off'
}

/** Returns `{ status, bpm, multiplier, setMultiplier, startListening, stopListening }`. */
export function useRoomBpm () {
  const dispatch = useDispatch()
  const { microphone } = useServices().adapters
  const isForeground = useSelector(selectIsForeground)
  const { isBpmEnabled } = useSelector(selectPreferences)
  const playingCueId = useSelector(selectPlayingCue)?.id
  const { permission, requestPermission } = useMicrophonePermission(isForeground)
  const [detectedBpm, setDetectedBpm] = useState(null)
  const [correction, setCorrection] = useState({ multiplier: 1, playingCueId })
  const status = getStatus({ permission, isBpmEnabled })

  useEffect(() => {
    if (status !== 'listening' || !isForeground) return
    const tracker = createBpmTracker({ sampleRate: ANALYSIS_SAMPLE_RATE, onReading: setDetectedBpm })
    const unsubscribe = microphone.subscribeToSamples({
      sampleRate: ANALYSIS_SAMPLE_RATE,
      onSamples: tracker.addSamples,
      onError (error) {
        dispatch(preferencesChanged({ isBpmEnabled: false }))
        dispatch(showError(error))
      }
    })
    return () => {
      unsubscribe()
      setDetectedBpm(null)
    }
  }, [dispatch, microphone, status, isForeground])

  const [startListening] = useAsyncAction(async () => {
    await requestPermission()
    dispatch(preferencesChanged({ isBpmEnabled: true }))
  })

  // Halving or doubling corrects one record, so it ends with that record.
  const multiplier = correction.playingCueId === playingCueId ? correction.multiplier : 1
  return {
    status,
    bpm: detectedBpm && Math.round(detectedBpm * multiplier),
    multiplier,
    setMultiplier: (value) => setCorrection({ multiplier: value, playingCueId }),
    startListening,
    stopListening: () => dispatch(preferencesChanged({ isBpmEnabled: false }))
  }
}
