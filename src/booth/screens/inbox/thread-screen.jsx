import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { getMessagesQuery } from '#booth/backend/night-queries.js'
import { Banner } from '#booth/components/common/banner.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { MessageBubble } from '#booth/components/inbox/message-bubble.jsx'
import { MessageComposer } from '#booth/components/inbox/message-composer.jsx'
import { MuteButton } from '#booth/components/inbox/mute-button.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useLiveDocument, useLiveQuery } from '#booth/hooks/use-live-data.js'
import { useRecentTimeFormat } from '#booth/hooks/use-recent-time-format.js'
import { useScreen } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectBoothId, selectIsOwner } from '#booth/store/account.js'
import { selectIsForeground, selectIsOnline } from '#booth/store/connection.js'
import { getBoothPath } from '#shared/documents/paths.js'

const CHAT_SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }

export function ThreadScreen () {
  const { t } = useTranslation()
  const { backend } = useServices()
  const { guestId } = useParams()
  const boothId = useSelector(selectBoothId)
  const isOwner = useSelector(selectIsOwner)
  const { isFocused } = useScreen()
  const canMarkRead = useSelector((state) => isFocused && selectIsOnline(state) && selectIsForeground(state))
  const formatRecentTime = useRecentTimeFormat()
  const { data: guest } = useLiveDocument(getBoothPath(boothId, 'guests', guestId))
  const { data: latestMessages, error } = useLiveQuery(getMessagesQuery({ boothId, guestId }))
  const unreadCount = guest?.boothUnreadCount ?? 0

  useEffect(() => {
    // On failure the thread stays unread, and the next visit or message marks it.
    if (unreadCount > 0 && canMarkRead) backend.callFunction('markThreadRead', { guestId }).catch(() => {})
  }, [backend, guestId, unreadCount, canMarkRead])

  return (
    <Screen
      title={guest?.nickname ?? t('inbox.title')}
      actions={guest && isOwner && <MuteButton guest={guest} />}
      footer={guest && <MessageComposer guest={guest} />}
    >
      {guest?.isMuted && <Banner icon='account-cancel-outline' text={t('inbox.mutedBanner')} />}
      <LiveList
        data={latestMessages && [...latestMessages].reverse()}
        error={error}
        maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOR}
        renderItem={({ item }) => <MessageBubble message={item} nickname={guest?.nickname} timeText={formatRecentTime(item.createdAt)} />}
        emptyState={<EmptyState icon='message-outline' title={t('inbox.empty.title')} text={t('inbox.empty.threadText')} />}
      />
    </Screen>
  )
}
