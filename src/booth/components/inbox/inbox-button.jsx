import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { useThreads } from '#booth/hooks/use-threads.js'
import { PATHS } from '#booth/routes.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

export function UnreadBadge ({ count, style }) {
  const styles = useStyles()
  if (!count) return null
  return (
    <View style={[styles.badge, style]}>
      <AppText variant='captionStrong' color='onAccent' isCentered maxFontSizeMultiplier={1.2}>{count}</AppText>
    </View>
  )
}

export function InboxButton () {
  const styles = useStyles()
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { data: guests = [] } = useThreads()
  const unreadCount = guests.reduce((sum, guest) => sum + guest.boothUnreadCount, 0)
  const label = unreadCount > 0 ? t('inbox.unreadLabel', { count: unreadCount }) : t('inbox.title')
  return (
    <IconButton icon='message-outline' label={label} onPress={() => navigate(PATHS.inbox)}>
      <UnreadBadge count={unreadCount} style={styles.cornerBadge} />
    </IconButton>
  )
}

const useStyles = createStylesHook((colors) => ({
  badge: { minWidth: 16, paddingHorizontal: SPACE.xs, backgroundColor: colors.accent },
  cornerBadge: { position: 'absolute', top: SPACE.xs, right: 2 }
}))
