import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '#booth/components/common/chip.jsx'
import { SPACE } from '#shared/theme/tokens.js'

/** Each chip reads in the operator's language; onSelect gets its text in the guest's. */
export function QuickReplies ({ names, guestLanguage, isDisabled, onSelect }) {
  const { t, i18n } = useTranslation()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => {
        const textKey = `inbox.quickReplies.${name}`
        return (
          <Chip key={name} label={t(textKey)} isDisabled={isDisabled} onPress={() => onSelect(t(textKey, { lng: guestLanguage ?? i18n.language }))} />
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -6 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: 6 }
})
