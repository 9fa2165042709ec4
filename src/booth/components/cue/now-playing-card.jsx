import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { useLayout } from '#booth/hooks/use-layout.js'
import { useLiveHeartCount } from '#booth/hooks/use-live-heart-count.js'
import { useNowMs } from '#booth/hooks/use-now-ms.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { finishCue } from '#booth/store/cue-actions.js'
import { useColors } from '#booth/theme/theme.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatDetails, formatDuration } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { HeartCount } from './heart-count.jsx'

/** Shows the time remaining, or the time elapsed when the length is unknown. */
function PlaybackProgress ({ cue }) {
  const colors = useColors()
  const elapsedSec = Math.max(0, (useNowMs(1000) - cue.playedAt) / 1000)
  const progress = cue.durationSec ? Math.min(1, elapsedSec / cue.durationSec) : 0
  return (
    <>
      <View style={[styles.track, { backgroundColor: colors.outline }]}>
        <View style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors.text }]} />
      </View>
      <AppText variant='secondary' role='timer'>
        {cue.durationSec ? `−${formatDuration(Math.max(0, cue.durationSec - elapsedSec))}` : formatDuration(elapsedSec)}
      </AppText>
    </>
  )
}

export function NowPlayingCard ({ cue, bpmReadout }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isCompact } = useLayout()
  const isOnline = useSelector(selectIsOnline)
  const heartCount = useLiveHeartCount(cue)
  useAnnouncement(formatDetails([t('cue.nowPlaying'), getCueTitle(cue), cue.artist]))

  return (
    <LivePanel testID='now-playing' style={styles.panel}>
      <View style={[styles.line, styles.captionLine]}>
        <LiveLabel text={t('cue.nowPlaying')} />
        {bpmReadout}
      </View>
      <View style={styles.line}>
        <CoverWithDisc record={cue} size={isCompact ? 64 : 88} isSpinning />
        <View accessible aria-live='polite' style={styles.fill}>
          <AppText variant='headline' numberOfLines={2}>{getCueTitle(cue)}</AppText>
          <AppText variant='secondary' numberOfLines={1}>{cue.artist}</AppText>
          {Boolean(cue.trackTitle) && (
            <AppText variant='secondary' color='textMuted' numberOfLines={1}>{formatDetails([cue.title, cue.trackPosition])}</AppText>
          )}
          {Boolean(cue.guestId) && (
            <AppText variant='secondary' color='textMuted' numberOfLines={1}>{t('cue.forGuest', { nickname: cue.nickname })}</AppText>
          )}
        </View>
      </View>
      <View style={styles.line}>
        <HeartCount count={heartCount} isLive />
        <PlaybackProgress cue={cue} />
        <Button label={t('common.done')} isDisabled={!isOnline} onPress={() => dispatch(finishCue(cue))} />
      </View>
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingVertical: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  captionLine: { justifyContent: 'space-between', minHeight: 28 },
  fill: { flex: 1 },
  track: { flex: 1, height: 4 }
})
