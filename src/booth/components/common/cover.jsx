import { Image } from 'expo-image'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useServices } from '#booth/hooks/use-services.js'
import { getAbsoluteCoverUrl } from '#shared/guest-url.js'
import { getSleeve, SLEEVE_SIZE } from '#shared/theme/sleeve.js'

const CoverArt = memo(function CoverArt ({ artist, title, coverUrl, size }) {
  const { guestBaseUrl } = useServices().config
  const imageUrl = getAbsoluteCoverUrl({ guestBaseUrl, coverUrl })
  const { backgroundColor, shapes } = getSleeve({ artist, title })
  return (
    <View aria-hidden style={{ width: size, height: size, backgroundColor }}>
      <Svg width={size} height={size} viewBox={`0 0 ${SLEEVE_SIZE} ${SLEEVE_SIZE}`}>
        {shapes.map((shape, index) => <Path key={index} d={shape.path} fill={shape.color} />)}
      </Svg>
      {Boolean(imageUrl) && <Image source={imageUrl} recyclingKey={imageUrl} cachePolicy='memory-disk' style={StyleSheet.absoluteFill} />}
    </View>
  )
})

/** The art of a record or a cue. The generated sleeve lies under the cover, and shows while that loads or if it fails. */
export function Cover ({ record, size }) {
  return <CoverArt artist={record.artist} title={record.title} coverUrl={record.coverUrl} size={size} />
}
