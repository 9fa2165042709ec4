import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { PATHS } from '#booth/routes.js'
import { selectBooth, selectIsOwner } from '#booth/store/account.js'
import { selectSetById } from '#booth/store/crate.js'
import { getQueueDurationMinutes } from '#shared/queue/wait-time.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

// The first row covers any slop below the summary's padding, so the rest of the 44 points lies above the label.
const SET_BUTTON_HIT_SLOP = { top: SPACE.xl, bottom: SPACE.xs, left: SPACE.lg, right: SPACE.lg }

/** The waiting count, the queue's length in minutes, and what guests can pick from. */
export function QueueSummary ({ cues }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isOwner = useSelector(selectIsOwner)
  const { activeSetId } = useSelector(selectBooth)
  const openSet = useSelector((state) => selectSetById(state, activeSetId))
  const summaryText = formatDetails([
    t('cue.waitingCount', { count: cues.length }),
    t('cue.aboutMinutes', { minutes: getQueueDurationMinutes(cues) })
  ])
  useAnnouncement(summaryText)
  const setLabel = <AppText variant='label' color='textMuted' numberOfLines={1}>{openSet?.name ?? t('crate.sets.wholeCrate')}</AppText>

  return (
    <View style={styles.summary}>
      <AppText variant='label' color='textMuted' aria-live='polite'>{summaryText}</AppText>
      {isOwner
        ? <Touchable hitSlop={SET_BUTTON_HIT_SLOP} style={styles.setButton} onPress={() => navigate(PATHS.sets)}>{setLabel}</Touchable>
        : setLabel}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.xs
  },
  setButton: { flexShrink: 1 }
})
