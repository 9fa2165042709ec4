import { StyleSheet, View } from 'react-native'

import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { ButtonRow } from './button.jsx'
import { Icon } from './icon.jsx'

/** A headline, one line on what to do, and the buttons (children) that do it, under an icon or an illustration. */
export function EmptyState ({ icon, illustration, title, text, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? (Boolean(icon) && <Icon name={icon} size={48} color='textMuted' />)}
      <AppText variant='title' role='heading' isCentered>{title}</AppText>
      <AppText color='textMuted' isCentered style={styles.text}>{text}</AppText>
      <ButtonRow style={styles.actions}>{children}</ButtonRow>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
  text: { width: '100%', maxWidth: 340 },
  actions: { justifyContent: 'center', marginTop: SPACE.xs }
})
