import { View } from 'react-native'

import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Icon } from './icon.jsx'
import { Spinner } from './spinner.jsx'
import { Touchable } from './touchable.jsx'

const HEIGHTS = { small: 36, medium: MIN_TOUCH_SIZE, large: 52 }
const TEXT_COLORS = { primary: 'onAccent', outline: 'text', destructive: 'error', text: 'textMuted' }

/** variant is 'primary' (a screen's one main action), 'outline', 'destructive' or 'text'. */
export function Button ({ label, icon, variant = 'outline', size = 'medium', isPending = false, isDisabled = false, style, ...touchableProps }) {
  const styles = useStyles()
  const color = TEXT_COLORS[variant]
  const minHeight = HEIGHTS[size]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - minHeight) / 2)}
      style={[styles.button, styles[variant], { minHeight }, style]}
      {...touchableProps}
    >
      {isPending ? <Spinner color={color} /> : Boolean(icon) && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={variant === 'text' ? 'secondary' : 'button'}
        color={color}
        isCentered
        isAccessory={size === 'small'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

/** Lays controls out side by side, wrapping when they do not fit. */
export function ButtonRow ({ style, children }) {
  return <View style={[useStyles().row, style]}>{children}</View>
}

const useStyles = createStylesHook((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, paddingHorizontal: 14, paddingVertical: SPACE.xs },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  destructive: { borderWidth: 1, borderColor: colors.error },
  text: { paddingHorizontal: 0, minWidth: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm }
}))
