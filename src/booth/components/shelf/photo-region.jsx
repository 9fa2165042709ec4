// Shows a rotated rectangle of a photo.

import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

// Every region lays the photo out at one size and zooms by a transform, so that all of them share one decoded bitmap.
const POINTS_PER_PIXEL = 1 / 3

/** photo is `{ uri, width, height }`. The view is centered on box, turned so that box reads left to right, at scale points a pixel. */
export function PhotoRegion ({ photo, box, scale, width, height }) {
  const [imageWidth, imageHeight] = [photo.width * POINTS_PER_PIXEL, photo.height * POINTS_PER_PIXEL]
  const imageStyle = {
    left: (width - imageWidth) / 2,
    top: (height - imageHeight) / 2,
    width: imageWidth,
    height: imageHeight,
    transform: [
      { scale: scale / POINTS_PER_PIXEL },
      { rotate: `${(-box.angle).toFixed(4)}rad` },
      { translateX: imageWidth / 2 - box.x * POINTS_PER_PIXEL },
      { translateY: imageHeight / 2 - box.y * POINTS_PER_PIXEL }
    ]
  }
  return (
    <View aria-hidden style={[styles.viewport, { width, height }]}>
      <Image source={photo.uri} cachePolicy='memory' contentFit='fill' style={[styles.image, imageStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute' }
})
