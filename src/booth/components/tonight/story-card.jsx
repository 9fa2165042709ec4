// One 9:16 story card of a set list. Its lengths are in units of 1/360 of its width, so it draws the same at any size.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { useColors } from '#booth/theme/theme.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatClockTime } from '#shared/text/format.js'

const WIDTH_UNITS = 360
const HEIGHT_UNITS = 640
const CONTENT_WIDTH_UNITS = 304
const COVER_GAP_UNITS = 4
const FIRST_LIST_HEIGHT_UNITS = 287
const CONTINUATION_LIST_HEIGHT_UNITS = 429
const MAX_ROW_HEIGHT_UNITS = 64
const MAX_COVER_COUNT = 3

function CardText ({ size, style, ...textProps }) {
  return (
    <AppText
      color='onAccent'
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: size, lineHeight: size * 1.35 }, style]}
      {...textProps}
    />
  )
}

function CardCovers ({ cues, unit }) {
  if (cues.length === 1) return <CoverWithDisc record={cues[0]} size={236 * unit} />

  const coverCues = cues.slice(0, MAX_COVER_COUNT)
  const size = (CONTENT_WIDTH_UNITS - COVER_GAP_UNITS * (coverCues.length - 1)) / coverCues.length * unit
  return <View style={styles.line}>{coverCues.map((cue) => <Cover key={cue.id} record={cue} size={size} />)}</View>
}

function CardRow ({ cue, number, heightUnits, unit }) {
  const colors = useColors()
  return (
    <View style={[styles.line, { height: heightUnits * unit, gap: 10 * unit, borderTopWidth: 0.7 * unit, borderColor: colors.onAccent }]}>
      <CardText variant='headline' size={18 * unit} style={styles.fixed}>{String(number).padStart(2, '0')}</CardText>
      <View style={styles.fill}>
        <CardText variant='bodyStrong' size={12.5 * unit}>{getCueTitle(cue)}</CardText>
        <CardText size={10.5 * unit}>{cue.artist}</CardText>
      </View>
      <CardText size={10.5 * unit} style={styles.fixed}>{formatClockTime({ timeMs: cue.playedAt })}</CardText>
    </View>
  )
}

/** card is an entry of getStoryCards. The top and bottom margins clear the controls that story apps draw there. */
export function StoryCard ({ card, caption, boothName, width, ref }) {
  const { t } = useTranslation()
  const colors = useColors()
  const unit = width / WIDTH_UNITS
  const isFirst = card.startIndex === 0
  const listHeightUnits = isFirst ? FIRST_LIST_HEIGHT_UNITS : CONTINUATION_LIST_HEIGHT_UNITS
  const rowHeightUnits = Math.min(MAX_ROW_HEIGHT_UNITS, listHeightUnits / card.cues.length)
  const margin = (WIDTH_UNITS - CONTENT_WIDTH_UNITS) / 2 * unit

  return (
    <View
      ref={ref}
      collapsable={false}
      style={{
        width,
        height: HEIGHT_UNITS * unit,
        gap: 14 * unit,
        paddingHorizontal: margin,
        paddingVertical: 56 * unit,
        backgroundColor: colors.accent
      }}
    >
      <View>
        <CardText variant='label' size={10 * unit}>{caption}</CardText>
        <CardText variant='title' size={(isFirst ? 48 : 26) * unit}>{t('tonight.title')}</CardText>
      </View>
      {isFirst && <CardCovers cues={card.cues} unit={unit} />}
      <View style={styles.fill}>
        {card.cues.map((cue, index) => (
          <CardRow key={cue.id} cue={cue} number={card.startIndex + index + 1} heightUnits={rowHeightUnits} unit={unit} />
        ))}
      </View>
      <View style={[styles.line, { gap: 12 * unit }]}>
        <CardText variant='bodyStrong' size={12.5 * unit} style={styles.fill}>{boothName}</CardText>
        <CardText variant='label' size={10 * unit} style={styles.fixed}>Cueslip</CardText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  fill: { flex: 1 },
  fixed: { flexShrink: 0 }
})
