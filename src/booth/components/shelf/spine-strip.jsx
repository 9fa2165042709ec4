import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { PhotoRegion } from './photo-region.jsx'

const NUMBER_WIDTH = 28
const SPINE_HEIGHT = 32
const MAX_COVER_HEIGHT = 96
const MIN_SPINE_ASPECT_RATIO = 4

/** A candidate's number, and its text as the photo shows it, turned to read from left to right. */
export function SpineStrip ({ photo, candidate: { number, box } }) {
  const styles = useStyles()
  const width = useLayout().paneWidth - 2 * SPACE.lg - NUMBER_WIDTH
  const height = box.length >= MIN_SPINE_ASPECT_RATIO * box.thickness ? SPINE_HEIGHT : MAX_COVER_HEIGHT
  const scale = Math.min((width - SPACE.lg) / box.length, height / box.thickness)
  return (
    <View style={styles.strip}>
      <AppText variant='captionStrong' color='onSelection' isCentered maxFontSizeMultiplier={1.3} style={styles.number}>{number}</AppText>
      <PhotoRegion photo={photo} box={box} scale={scale} width={width} height={height} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', marginHorizontal: SPACE.lg, overflow: 'hidden', backgroundColor: colors.selection },
  number: { width: NUMBER_WIDTH }
}))
