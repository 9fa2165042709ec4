import { View } from 'react-native'

import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { Touchable } from './touchable.jsx'

/** One choice among cards side by side. renderCard({ value, color }) draws a card's content in the given text color. */
export function OptionCards ({ label, values, selectedValue, onChange, renderCard }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={label} style={styles.cards}>
      {values.map((value) => {
        const isSelected = value === selectedValue
        return (
          <Touchable
            key={value}
            role='radio'
            aria-checked={isSelected}
            style={[styles.card, isSelected && styles.selectedCard]}
            onPress={() => onChange(value)}
          >
            {renderCard({ value, color: isSelected ? 'text' : 'textMuted' })}
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  cards: { flexDirection: 'row', gap: SPACE.sm },
  card: { flex: 1, gap: SPACE.xs, padding: SPACE.md, borderWidth: 1, borderColor: colors.outline },
  selectedCard: { borderColor: colors.text, backgroundColor: colors.backgroundRaised }
}))
