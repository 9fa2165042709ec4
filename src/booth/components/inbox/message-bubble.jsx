import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

export function MessageBubble ({ message, nickname, timeText }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const isFromBooth = message.from === 'booth'
  return (
    <View accessible style={[styles.message, isFromBooth && styles.boothMessage]}>
      <View style={[styles.bubble, isFromBooth && styles.boothBubble]}>
        <AppText color={isFromBooth ? 'onSelection' : 'text'}>{message.text}</AppText>
      </View>
      <AppText variant='caption' color='textMuted'>{formatDetails([isFromBooth ? t('inbox.booth') : nickname, timeText])}</AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  message: { alignItems: 'flex-start', gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: 6 },
  boothMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.backgroundRaised
  },
  boothBubble: { borderColor: colors.selection, backgroundColor: colors.selection }
}))
