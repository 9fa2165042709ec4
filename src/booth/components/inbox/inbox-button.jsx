import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#booth/components/common/icon-button.jsx'
import { useThreads } from '#booth/hooks/use-threads.js'
import { PATHS } from '#booth/routes.js'
import { SPACE } from '#shared/theme/tokens.js'

import { UnreadBadge } from './unread-badge.jsx'

export function InboxButton () {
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

const styles = StyleSheet.create({
  cornerBadge: { position: 'absolute', top: SPACE.xs, right: 2 }
})
