import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'

import { useColors } from '#booth/theme/theme.js'

/** A decorative icon. The control around it carries the label. */
export function Icon ({ name, size = 24, color = 'text' }) {
  const colors = useColors()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />
}
