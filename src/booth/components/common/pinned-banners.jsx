import { ScrollView, StyleSheet } from 'react-native'

/** The banners above a list. With large text they scroll, so that the list keeps most of the screen. */
export function PinnedBanners ({ children }) {
  return (
    <ScrollView alwaysBounceVertical={false} scrollsToTop={false} keyboardShouldPersistTaps='handled' style={styles.banners}>{children}</ScrollView>
  )
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' }
})
