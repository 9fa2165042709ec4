import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { LivePanel } from '#booth/components/common/live-panel.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useCueWithRecord } from '#booth/hooks/use-cue-with-record.js'
import { PATHS } from '#booth/routes.js'
import { selectPlayingCue, selectWaitingCount } from '#booth/store/queue.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { SPACE } from '#shared/theme/tokens.js'

/** Keeps the playing record and the waiting count in view on the other tabs. */
export function NowPlayingStrip () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const cue = useCueWithRecord(useSelector(selectPlayingCue))
  const waitingCount = useSelector(selectWaitingCount)
  if (!cue && waitingCount === 0) return null

  return (
    <LivePanel style={styles.panel}>
      <Touchable accessibilityHint={t('cue.openCueHint')} style={styles.strip} onPress={() => navigate(PATHS.cue)}>
        {cue && <Cover record={cue} size={40} />}
        <View style={styles.texts}>
          <AppText variant='secondaryStrong' numberOfLines={1}>{cue ? getCueTitle(cue) : t('cue.nothingPlaying')}</AppText>
          {cue && <AppText variant='secondary' color='textMuted' numberOfLines={1}>{cue.artist}</AppText>}
        </View>
        <AppText variant='liveLabel' isAccessory>{t('cue.waitingCount', { count: waitingCount })}</AppText>
      </Touchable>
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 56, paddingHorizontal: SPACE.lg },
  texts: { flex: 1 }
})
