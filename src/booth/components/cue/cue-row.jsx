// One waiting cue. Only the expanded row shows all of its actions.

import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { getDividedRowStyle } from '#booth/components/common/row-styles.js'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { TicketStatus } from '#booth/components/printer/ticket-status.jsx'
import { useCueWithRecord } from '#booth/hooks/use-cue-with-record.js'
import { useLayout } from '#booth/hooks/use-layout.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { passCue, playCue } from '#booth/store/cue-actions.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatCueHeading, formatCueSubtitle, getCueTitle } from '#shared/queue/cue-text.js'
import { formatDetails } from '#shared/text/format.js'
import { DURATIONS_MS, SPACE } from '#shared/theme/tokens.js'

import { CueNote } from './cue-note.jsx'
import { DragHandle } from './drag-handle.jsx'

const NEW_CUE_AGE_MS = 5000

const SLIDE_IN_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateX: SPACE.xxxl }] }, to: { opacity: 1, transform: [{ translateX: 0 }] } },
  animationDuration: DURATIONS_MS.position,
  animationTimingFunction: 'ease-out'
}

function CueSummary ({ cue, isExpanded, onPress }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const { isCompact } = useLayout()
  const detailText = formatDetails([
    cue.bpm && t('common.bpm', { bpm: Math.round(cue.bpm) }),
    cue.shelfLocation && t('cue.shelf', { location: cue.shelfLocation })
  ])
  const lineCount = isExpanded ? 2 : 1

  return (
    <Touchable aria-expanded={isExpanded} style={styles.summary} onPress={onPress}>
      <View testID='cue-cover'><Cover record={cue} size={isCompact ? 44 : 56} /></View>
      <View style={styles.texts}>
        <AppText variant='bodyStrong' numberOfLines={lineCount}>{formatCueHeading(cue)}</AppText>
        <AppText variant='secondary' color='textMuted' numberOfLines={lineCount}>{formatCueSubtitle(cue)}</AppText>
        {Boolean(detailText) && <AppText variant='label' color='textMuted' numberOfLines={lineCount}>{detailText}</AppText>}
      </View>
    </Touchable>
  )
}

export const CueRow = memo(function CueRow ({ cue: waitingCue, isExpanded, onExpand, onDragStart, onOpenSheet }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isCompact } = useLayout()
  const cue = useCueWithRecord(waitingCue)
  const isDisabled = !useSelector(selectIsOnline)
  const isMotionReduced = useReducedMotion()
  const [isNew] = useState(() => Date.now() - cue.createdAt < NEW_CUE_AGE_MS)
  const handlePlay = () => dispatch(playCue(cue))

  return (
    <Animated.View testID='cue-row' style={[styles.row, isNew && !isMotionReduced && SLIDE_IN_ANIMATION]}>
      <View style={styles.firstLine}>
        <CueSummary cue={cue} isExpanded={isExpanded} onPress={() => onExpand(cue.id)} />
        {!isExpanded && !isCompact && (
          <IconButton icon='play' label={t('cue.playTitle', { title: getCueTitle(cue) })} isOutlined isDisabled={isDisabled} onPress={handlePlay} />
        )}
        <DragHandle isDisabled={isDisabled} onDragStart={() => onDragStart(cue)} />
      </View>
      <CueNote author={cue.guestId ? cue.nickname : t('cue.boothPick')} text={cue.note} />
      {Boolean(cue.reply) && <CueNote author={t('cue.replied')} text={cue.reply} />}
      <TicketStatus cueId={cue.id} />
      {isExpanded && (
        <ButtonRow style={styles.actions}>
          <Button label={t('cue.play')} icon='play' variant='primary' isDisabled={isDisabled} style={styles.playButton} onPress={handlePlay} />
          <Button label={t('cue.pass')} isDisabled={isDisabled} onPress={() => dispatch(passCue(cue))} />
          {Boolean(cue.guestId) && <Button label={t('cue.reply')} isDisabled={isDisabled} onPress={() => onOpenSheet({ name: 'reply', cue })} />}
          <IconButton
            icon='dots-horizontal'
            label={t('cue.more')}
            isOutlined
            isDisabled={isDisabled}
            onPress={() => onOpenSheet({ name: 'menu', cue })}
          />
        </ButtonRow>
      )}
    </Animated.View>
  )
})

const useStyles = createStylesHook((colors) => ({
  row: { ...getDividedRowStyle(colors), gap: SPACE.sm, backgroundColor: colors.background },
  firstLine: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingRight: SPACE.sm },
  texts: { flex: 1 },
  actions: { marginTop: SPACE.xs },
  playButton: { flexGrow: 1 }
}))
