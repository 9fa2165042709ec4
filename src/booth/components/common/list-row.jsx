import { View } from 'react-native'

import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Icon } from './icon.jsx'
import { SECTION_ROW_STYLE } from './row-styles.js'
import { Touchable } from './touchable.jsx'

/** A row of a FramedSection or a menu. A row with onPress ends in a chevron unless trailing is given; null hides it. */
export function ListRow ({ label, detail, value, accessory, icon, color = 'text', trailing, onPress, ...touchableProps }) {
  const styles = useStyles()
  const content = (
    <>
      {Boolean(icon) && <Icon name={icon} size={22} color={color === 'text' ? 'textMuted' : color} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText color={color} style={styles.shrinking}>{label}</AppText>
          {Boolean(value) && <AppText variant='secondary' color='textMuted' numberOfLines={1} style={styles.shrinking}>{value}</AppText>}
        </View>
        {Boolean(detail) && <AppText variant='secondary' color='textMuted'>{detail}</AppText>}
      </View>
      {accessory}
      {trailing === undefined && onPress ? <View style={styles.chevron}><Icon name='chevron-right' size={20} color='textMuted' /></View> : trailing}
    </>
  )
  if (!onPress) return <View accessible={!trailing} style={styles.row}>{content}</View>
  return <Touchable style={styles.row} onPress={onPress} {...touchableProps}>{content}</Touchable>
}

export function SwitchRow ({ isOn, onChange, ...rowProps }) {
  const styles = useStyles()
  const toggle = <View style={[styles.track, isOn && styles.trackOn]}><View style={[styles.thumb, isOn && styles.thumbOn]} /></View>
  return <ListRow role='switch' aria-checked={isOn} trailing={toggle} onPress={() => onChange(!isOn)} {...rowProps} />
}

/** role is 'checkbox', or 'radio' for one choice among several rows. */
export function CheckRow ({ isChecked, role = 'checkbox', ...rowProps }) {
  return <ListRow role={role} aria-checked={isChecked} trailing={<CheckMark isChecked={isChecked} />} {...rowProps} />
}

export function CheckMark ({ isChecked }) {
  const styles = useStyles()
  return <View style={[styles.checkBox, isChecked && styles.trackOn]}>{isChecked && <Icon name='check' size={20} color='onSelection' />}</View>
}

const useStyles = createStylesHook((colors) => ({
  row: { ...SECTION_ROW_STYLE, paddingVertical: SPACE.sm },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACE.md },
  shrinking: { flexShrink: 1, minWidth: 0 },
  chevron: { marginHorizontal: -6 },
  track: { width: 40, padding: 3, borderWidth: 1, borderColor: colors.textMuted },
  trackOn: { backgroundColor: colors.selection, borderColor: colors.selection },
  thumb: { width: 16, height: 16, backgroundColor: colors.textMuted },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onSelection },
  checkBox: { width: 22, height: 22, borderWidth: 1, borderColor: colors.textMuted }
}))
