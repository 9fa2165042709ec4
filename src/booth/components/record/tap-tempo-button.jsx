import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { useServices } from '#booth/hooks/use-services.js'
import { appendTap, getTappedBpm } from '#shared/crate/tap-tempo.js'

/** Calls onTempo with the BPM after each tap, from the third on. */
export function TapTempoButton ({ onTempo, style }) {
  const { t } = useTranslation()
  const { haptics } = useServices().adapters
  const tapTimesRef = useRef([])

  function handleTap () {
    tapTimesRef.current = appendTap({ tapTimesMs: tapTimesRef.current, nowMs: Date.now() })
    haptics.playHaptic('selection')
    const bpm = getTappedBpm(tapTimesRef.current)
    if (bpm) onTempo(bpm)
  }

  return <Button label={t('crate.form.tapTempo')} icon='gesture-tap' style={style} onPress={handleTap} />
}
