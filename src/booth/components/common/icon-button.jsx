import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE } from '#shared/theme/tokens.js'

import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

export function IconButton ({ icon, label, color, isOutlined = false, style, children, ...touchableProps }) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={[styles.button, isOutlined && styles.outlined, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
      {children}
    </Touchable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.outline }
}))
