import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { SPACE } from '#shared/theme/tokens.js'

export function HeartCount ({ count, isLive = false }) {
  const { t } = useTranslation()
  const color = isLive ? 'accentText' : 'textMuted'
  return (
    <View accessible role='img' aria-label={t('cue.heartCount', { count })} style={styles.count}>
      <Icon name={isLive ? 'heart' : 'heart-outline'} size={isLive ? 20 : 16} color={color} />
      <AppText variant={isLive ? 'bodyStrong' : 'secondary'} color={color} isAccessory>{count}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs }
})
