import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { FigureRow } from '#booth/components/common/figure-row.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { HeartCount, useLiveHeartCount } from '#booth/components/cue/heart-count.jsx'
import { PATHS } from '#booth/routes.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { getSessionSummary } from '#shared/queue/session-summary.js'
import { getSetList } from '#shared/set-list/set-list.js'
import { formatClockTime } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

export function SessionFigures ({ summary }) {
  const { t } = useTranslation()
  const figures = [
    { label: t('tonight.played'), count: summary.playedCount },
    { label: t('tonight.guests'), count: summary.guestCount },
    { label: t('tonight.hearts'), count: summary.heartCount }
  ]
  return <FigureRow figures={figures} />
}

/** Renders nothing until the session has a played record. */
export function ShareCardButton ({ sessionId, cues = [] }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  if (getSetList(cues).length === 0) return null
  return <Button label={t('tonight.shareCard')} variant='primary' size='small' onPress={() => navigate(generatePath(PATHS.shareCard, { sessionId }))} />
}

function renderPlayedCue ({ item: cue }) {
  return (
    <RecordRow
      record={cue}
      title={getCueTitle(cue)}
      titleColor={cue.status === 'playing' ? 'accentText' : 'text'}
      leading={<AppText variant='secondary' color='textMuted'>{formatClockTime({ timeMs: cue.playedAt })}</AppText>}
      trailing={<HeartCount count={cue.hearts} />}
    />
  )
}

/** The figures of a session over its played records, latest first. */
export function SetList ({ cues, caption, emptyState, actions }) {
  const styles = useStyles()
  const playingCue = cues.find((cue) => cue.status === 'playing')
  const liveHeartCount = useLiveHeartCount(playingCue)
  const liveCues = cues.map((cue) => cue === playingCue ? { ...cue, hearts: liveHeartCount } : cue)

  const header = (
    <View style={styles.header}>
      {Boolean(caption) && <AppText variant='label' color='textMuted'>{caption}</AppText>}
      <SessionFigures summary={getSessionSummary(liveCues)} />
      {actions}
    </View>
  )
  return (
    <FlashList
      data={getSetList(liveCues).reverse()}
      keyExtractor={(cue) => cue.id}
      renderItem={renderPlayedCue}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md, borderBottomWidth: 1, borderColor: colors.divider },
  empty: { paddingVertical: SPACE.xxxl }
}))
