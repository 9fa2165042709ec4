import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { useLayout } from '#booth/hooks/use-layout.js'
import { getErrorText } from '#booth/i18n/error-text.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

/** tone is 'warning' or 'error'. */
export function Banner ({ text, icon = 'alert-circle-outline', tone = 'warning', actionLabel, onAction }) {
  const styles = useStyles()
  const isStacked = useLayout().isLargeText
  useAnnouncement(text)

  return (
    <View role='alert' aria-live='polite' style={[styles.banner, !isStacked && styles.row, styles[tone]]}>
      {!isStacked && <Icon name={icon} size={20} color={tone} />}
      <AppText variant='secondary' color={tone} style={[styles.text, !isStacked && styles.rowText]}>{text}</AppText>
      {onAction && (
        <Touchable style={[styles.action, !isStacked && styles.rowAction]} onPress={onAction}>
          <AppText variant='button' color={tone}>{actionLabel}</AppText>
        </Touchable>
      )}
    </View>
  )
}

/** Shows the translation of error, or nothing when it is null. */
export function ErrorBanner ({ error, onRetry }) {
  const { t } = useTranslation()
  if (!error) return null
  return <Banner tone='error' text={getErrorText({ t, error })} actionLabel={t('common.retry')} onAction={onRetry} />
}

const useStyles = createStylesHook((colors) => ({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg },
  warning: { backgroundColor: colors.warningBackground },
  error: { backgroundColor: colors.errorBackground },
  text: { paddingVertical: SPACE.sm },
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rowText: { flex: 1 },
  rowAction: { maxWidth: '40%' }
}))
