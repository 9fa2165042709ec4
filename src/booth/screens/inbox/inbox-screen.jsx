import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { getMutedGuestsQuery } from '#booth/backend/night-queries.js'
import { AppText } from '#booth/components/common/app-text.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { TextRow } from '#booth/components/common/text-row.jsx'
import { UnreadBadge } from '#booth/components/inbox/unread-badge.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useLiveQuery } from '#booth/hooks/use-live-data.js'
import { useRecentTimeFormat } from '#booth/hooks/use-recent-time-format.js'
import { useThreads } from '#booth/hooks/use-threads.js'
import { PATHS } from '#booth/routes.js'
import { selectBoothId } from '#booth/store/account.js'

function getPreviewText ({ t, guest }) {
  if (guest.isMuted) return t('inbox.muted')
  return guest.lastMessageFrom === 'booth' ? t('inbox.boothPreview', { text: guest.lastMessageText }) : guest.lastMessageText
}

export function InboxScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const formatRecentTime = useRecentTimeFormat()
  const { data: threads, error } = useThreads()
  const { data: mutedGuests = [] } = useLiveQuery(getMutedGuestsQuery(useSelector(selectBoothId)))
  // Muted guests come last, with or without messages, so that each can be found and unmuted.
  const guests = threads && [...threads.filter((guest) => !mutedGuests.some(({ id }) => id === guest.id)), ...mutedGuests]

  const renderThread = ({ item: guest }) => (
    <TextRow
      title={guest.nickname}
      detail={getPreviewText({ t, guest })}
      detailColor={guest.boothUnreadCount > 0 ? 'text' : 'textMuted'}
      trailing={
        <>
          {Boolean(guest.lastMessageAt) && <AppText variant='caption' color='textMuted' isAccessory>{formatRecentTime(guest.lastMessageAt)}</AppText>}
          <UnreadBadge count={guest.boothUnreadCount} />
        </>
      }
      onPress={() => navigate(generatePath(PATHS.thread, { guestId: guest.id }))}
    />
  )

  return (
    <Screen title={t('inbox.title')}>
      <LiveList
        data={guests}
        error={error}
        renderItem={renderThread}
        emptyState={<EmptyState icon='message-outline' title={t('inbox.empty.title')} text={t('inbox.empty.text')} />}
      />
    </Screen>
  )
}
