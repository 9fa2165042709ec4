import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { PhotoRegion } from './photo-region.jsx'

const NUMBER_SIZE = 24
const MAX_SPINE_HEIGHT = 28
const MAX_COVER_HEIGHT = 80
const MIN_SPINE_ASPECT_RATIO = 4

/** A candidate's number, and its text as the photo shows it, turned to read from left to right. */
export function SpineStrip ({ photo, candidate: { number, box } }) {
  const styles = useStyles()
  const maxWidth = useLayout().paneWidth - 2 * SPACE.lg - NUMBER_SIZE - SPACE.sm
  const maxHeight = box.length >= MIN_SPINE_ASPECT_RATIO * box.thickness ? MAX_SPINE_HEIGHT : MAX_COVER_HEIGHT
  const scale = Math.min((maxWidth - SPACE.lg) / box.length, maxHeight / box.thickness)
  return (
    <View style={styles.strip}>
      <AppText variant='captionStrong' color='onSelection' isCentered allowFontScaling={false} style={styles.number}>{number}</AppText>
      <PhotoRegion
        photo={photo}
        box={box}
        scale={scale}
        width={box.length * scale + SPACE.lg}
        height={Math.max(box.thickness * scale, NUMBER_SIZE)}
      />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginHorizontal: SPACE.lg },
  number: { width: NUMBER_SIZE, lineHeight: NUMBER_SIZE, backgroundColor: colors.selection }
}))
