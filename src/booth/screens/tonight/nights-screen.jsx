import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { getSessionsQuery } from '#booth/backend/night-queries.js'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { TextRow } from '#booth/components/common/text-row.jsx'
import { HeartCount } from '#booth/components/cue/heart-count.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { UpgradeButton } from '#booth/components/plan/upgrade-controls.jsx'
import { useLiveDocument } from '#booth/hooks/use-live-data.js'
import { usePagedQuery } from '#booth/hooks/use-paged-query.js'
import { PATHS } from '#booth/routes.js'
import { selectBooth } from '#booth/store/account.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { isProBooth } from '#shared/plans/plans.js'
import { formatDate, formatDetails } from '#shared/text/format.js'

function NightRow ({ session }) {
  const { t, i18n } = useTranslation()
  const navigate = useNavigate()
  const { playedCount, guestCount, heartCount } = session.summary
  return (
    <TextRow
      title={formatDate({ timeMs: session.startedAt, language: i18n.language, hasYear: true })}
      detail={formatDetails([t('tonight.history.playedCount', { count: playedCount }), t('tonight.history.guestCount', { count: guestCount })])}
      trailing={<HeartCount count={heartCount} />}
      onPress={() => navigate(generatePath(PATHS.night, { sessionId: session.id }))}
    />
  )
}

function FullHistory ({ booth }) {
  const { t } = useTranslation()
  const sessionsQuery = usePagedQuery(getSessionsQuery(booth.id), { isListed: (session) => session.summary?.playedCount > 0 })
  return (
    <LiveList
      renderItem={({ item }) => <NightRow session={item} />}
      emptyState={<EmptyState icon='history' title={t('tonight.history.emptyTitle')} text={t('tonight.history.emptyText')} />}
      {...sessionsQuery}
    />
  )
}

function FreeHistory ({ booth }) {
  const { t } = useTranslation()
  const { data: session } = useLiveDocument(booth.lastPlayedSessionId && getBoothPath(booth.id, 'sessions', booth.lastPlayedSessionId))
  return (
    <ScreenScroll header={session?.summary && <NightRow session={session} />}>
      <EmptyState icon='history' title={t('tonight.history.lockedTitle')} text={t('tonight.history.lockedText')}>
        <UpgradeButton reason='history' />
      </EmptyState>
    </ScreenScroll>
  )
}

export function NightsScreen () {
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  return <Screen title={t('tonight.history.title')}>{isProBooth(booth) ? <FullHistory booth={booth} /> : <FreeHistory booth={booth} />}</Screen>
}
