import { View } from 'react-native'

import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'

/** A hairline frame with its title set into the top line. hasRows drops the padding, for rows that bring their own. */
export function FramedSection ({ title, hasRows = false, children }) {
  const styles = useStyles()
  return (
    <View style={styles.frame}>
      <AppText variant='label' color='textMuted' role='heading' style={styles.title}>{title}</AppText>
      <View style={hasRows ? styles.rows : styles.content}>{children}</View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: { marginTop: SPACE.sm, borderWidth: 1, borderColor: colors.outline },
  title: { alignSelf: 'flex-start', marginTop: -9, marginHorizontal: SPACE.sm, paddingHorizontal: 6, backgroundColor: colors.background },
  content: { gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.sm },
  rows: { paddingBottom: SPACE.xs }
}))
