import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#booth/components/common/icon.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { ACCENT_PRESETS } from '#shared/theme/accent-presets.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

export function AccentSwatches ({ selectedColor, onChange }) {
  const { t } = useTranslation()
  return (
    <View role='radiogroup' aria-label={t('settings.accent.title')} style={styles.swatches}>
      {Object.entries(ACCENT_PRESETS).map(([presetName, color]) => (
        <Touchable
          key={presetName}
          role='radio'
          aria-label={t(`settings.accent.presets.${presetName}`)}
          aria-checked={color === selectedColor}
          style={[styles.swatch, { backgroundColor: color }]}
          onPress={() => onChange(color)}
        >
          {color === selectedColor && <Icon name='check' color='onPaper' />}
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  swatch: { flexGrow: 1, flexBasis: '17%', alignItems: 'center', justifyContent: 'center', height: MIN_TOUCH_SIZE }
})
