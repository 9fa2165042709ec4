import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { HeartCount } from '#booth/components/cue/heart-count.jsx'
import { useLiveHeartCount } from '#booth/hooks/use-live-heart-count.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { getSessionSummary } from '#shared/queue/session-summary.js'
import { getSetList } from '#shared/set-list/set-list.js'
import { formatClockTime } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { SessionFigures } from './session-figures.jsx'

function renderPlayedCue ({ item: cue }) {
  return (
    <RecordRow
      record={cue}
      title={getCueTitle(cue)}
      titleColor={cue.status === 'playing' ? 'accentText' : 'text'}
      leading={<AppText variant='secondary' color='textMuted' isAccessory>{formatClockTime({ timeMs: cue.playedAt })}</AppText>}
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
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  empty: { paddingVertical: SPACE.xxxl }
}))
