import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { getTopGuestsQuery } from '#booth/backend/night-queries.js'
import { AppText } from '#booth/components/common/app-text.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { TextRow } from '#booth/components/common/text-row.jsx'
import { HeartCount } from '#booth/components/cue/heart-count.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { usePagedQuery } from '#booth/hooks/use-paged-query.js'
import { useRecentTimeFormat } from '#booth/hooks/use-recent-time-format.js'
import { PATHS } from '#booth/routes.js'
import { selectBoothId } from '#booth/store/account.js'
import { formatDetails } from '#shared/text/format.js'

export function GuestStatsScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const formatRecentTime = useRecentTimeFormat()
  const guestsQuery = usePagedQuery(getTopGuestsQuery(useSelector(selectBoothId)))

  const renderGuest = ({ item: guest }) => (
    <TextRow
      title={guest.nickname}
      detail={formatDetails([t('notes.cueCount', { count: guest.cueCount }), t('tonight.history.playedCount', { count: guest.playedCount })])}
      trailing={
        <>
          <HeartCount count={guest.heartCount} />
          <AppText variant='caption' color='textMuted' isAccessory>{formatRecentTime(guest.lastSeen)}</AppText>
        </>
      }
      onPress={() => navigate(generatePath(PATHS.thread, { guestId: guest.id }))}
    />
  )

  return (
    <Screen title={t('notes.guests.title')}>
      <LiveList
        {...guestsQuery}
        renderItem={renderGuest}
        emptyState={<EmptyState icon='account-multiple-outline' title={t('notes.guests.emptyTitle')} text={t('notes.guests.emptyText')} />}
      />
    </Screen>
  )
}
