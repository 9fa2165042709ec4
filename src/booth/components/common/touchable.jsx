import { TouchableRipple } from 'react-native-paper'

import { useColors } from '#booth/theme/theme.js'

const DISABLED_STYLE = { opacity: 0.45 }

/** The base of everything that can be tapped. It shows each platform's own press feedback. */
export function Touchable ({ role = 'button', isDisabled = false, style, children, ...pressableProps }) {
  const colors = useColors()
  return (
    <TouchableRipple
      role={role}
      borderless
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[style, isDisabled && DISABLED_STYLE]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  )
}
