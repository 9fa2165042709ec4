import { View } from 'react-native'

import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

const CHIP_HEIGHT = 32

export function Chip ({ label, icon, isSelected = false, style, ...touchableProps }) {
  const styles = useStyles()
  const color = isSelected ? 'onSelection' : 'textMuted'
  return (
    <Touchable hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2} style={[styles.chip, isSelected && styles.selectedChip, style]} {...touchableProps}>
      {Boolean(icon) && <Icon name={icon} size={16} color={color} />}
      <AppText variant='secondary' color={color} style={styles.label}>{label}</AppText>
    </Touchable>
  )
}

/** One choice among options, `[{ value, label }]`. */
export function ChipGroup ({ label, isLabelHidden = false, options, value, onChange }) {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      {!isLabelHidden && <AppText variant='label' color='textMuted'>{label}</AppText>}
      <View role='radiogroup' aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <Chip
              key={String(option.value)}
              role='radio'
              aria-checked={isSelected}
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
            />
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.outline
  },
  selectedChip: { backgroundColor: colors.selection, borderColor: colors.selection },
  label: { flexShrink: 1 },
  group: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.md }
}))
