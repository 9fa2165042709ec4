import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

export function UnreadBadge ({ count, style }) {
  const styles = useStyles()
  if (!count) return null
  return (
    <View style={[styles.badge, style]}>
      <AppText variant='captionStrong' color='onAccent' isCentered isAccessory>{count}</AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  badge: { minWidth: 16, paddingHorizontal: SPACE.xs, backgroundColor: colors.accent }
}))
