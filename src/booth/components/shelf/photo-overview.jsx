// The whole photo with an outline on each candidate. Those whose rows are on screen carry their numbers.

import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Polygon } from 'react-native-svg'

import { AppText } from '#booth/components/common/app-text.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { createStylesHook, useColors } from '#booth/theme/theme.js'
import { getBoxCorners, getBoxPoint } from '#shared/images/text-box.js'

const WINDOW_HEIGHT_SHARE = 0.27
const MARKER_SIZE = 20
const MARKER_OFFSETS = [0, 1, -1, 2, -2, 3, -3].map((step) => step * (MARKER_SIZE + 2))

/** Spines are narrower than a marker, so each marker slides along its spine until it is clear of the earlier ones. */
function getMarkers ({ candidates, scale }) {
  const markers = []
  for (const { number, box } of candidates) {
    const points = MARKER_OFFSETS.map((offset) => getBoxPoint({ x: box.x * scale, y: box.y * scale, angle: box.angle }, offset, 0))
    const isClear = (point) => markers.every(({ x, y }) => Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) >= MARKER_SIZE)
    markers.push({ number, ...points.find(isClear) ?? points[0] })
  }
  return markers
}

export function PhotoOverview ({ photo, candidates, visibleNumbers }) {
  const styles = useStyles()
  const colors = useColors()
  const { t } = useTranslation()
  const scale = Math.min(useLayout().paneWidth / photo.width, useWindowDimensions().height * WINDOW_HEIGHT_SHARE / photo.height)
  const size = { width: photo.width * scale, height: photo.height * scale }
  const markers = getMarkers({ candidates: candidates.filter(({ number }) => visibleNumbers.includes(number)), scale })

  function renderOutline ({ number, box }) {
    const points = getBoxCorners(box).map(({ x, y }) => `${x * scale},${y * scale}`).join(' ')
    const isVisible = visibleNumbers.includes(number)
    return (
      <Polygon
        key={number}
        points={points}
        fill={colors.accent}
        fillOpacity={isVisible ? 0.55 : 0}
        stroke={isVisible ? colors.accent : colors.paper}
        strokeOpacity={isVisible ? 1 : 0.45}
      />
    )
  }

  function renderMarker ({ number, x, y }) {
    return (
      <View key={number} style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}>
        <AppText variant='captionStrong' color='onSelection' allowFontScaling={false}>{number}</AppText>
      </View>
    )
  }

  return (
    <View accessible role='img' aria-label={t('shelf.review.photoLabel', { count: candidates.length })} style={styles.backdrop}>
      <View style={size}>
        <Image source={photo.uri} cachePolicy='memory' style={StyleSheet.absoluteFill} />
        <Svg {...size} style={StyleSheet.absoluteFill}>{candidates.map(renderOutline)}</Svg>
        {markers.map(renderMarker)}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { alignItems: 'center', overflow: 'hidden', backgroundColor: colors.disc },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1,
    borderColor: colors.onSelection,
    backgroundColor: colors.selection
  }
}))
