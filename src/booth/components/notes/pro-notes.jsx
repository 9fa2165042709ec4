// The part of Liner Notes that comes with Pro, and what a free booth sees in its position.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { FigureRow } from '#booth/components/common/figure-row.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { UpgradeButton } from '#booth/components/plan/upgrade-controls.jsx'
import { useLiveDocument } from '#booth/hooks/use-live-data.js'
import { PATHS } from '#booth/routes.js'
import { selectBoothId } from '#booth/store/account.js'
import { getAllTimeAggregatePath } from '#shared/documents/paths.js'
import { getHourSeries, getMonthSeries } from '#shared/stats/cue-trends.js'
import { formatMonthName } from '#shared/text/format.js'

import { ColumnChart } from './bar-charts.jsx'

function CueTrends ({ aggregate }) {
  const { t, i18n } = useTranslation()
  const createBar = ({ label, name = label, count }) => ({ label, count, description: `${name}, ${t('notes.cueCount', { count })}` })
  const monthBars = getMonthSeries(aggregate.cueCountsByMonth).map(({ month, count }) => (
    createBar({ label: formatMonthName({ month, language: i18n.language }), count })
  ))
  const hourBars = getHourSeries(aggregate.cueCountsByHour).map(({ hour, count }) => createBar({ label: String(hour), name: `${hour}:00`, count }))
  return (
    <>
      <FramedSection title={t('notes.byMonth')}><ColumnChart bars={monthBars} /></FramedSection>
      <FramedSection title={t('notes.byHour')}><ColumnChart bars={hourBars} /></FramedSection>
    </>
  )
}

export function ProNotes () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { data: aggregate, error } = useLiveDocument(getAllTimeAggregatePath(useSelector(selectBoothId)))
  const figures = aggregate && [
    { label: t('notes.nights'), count: aggregate.sessionCount },
    { label: t('notes.cues'), count: aggregate.cueCount },
    { label: t('tonight.hearts', { count: aggregate.heartCount }), count: aggregate.heartCount }
  ]

  return (
    <>
      <FramedSection title={t('notes.allTime')}>
        {aggregate === undefined && <LoadingState error={error} rowCount={1} />}
        {aggregate === null && <AppText color='textMuted'>{t('notes.noNights')}</AppText>}
        {aggregate && <FigureRow figures={figures} />}
      </FramedSection>
      {aggregate?.cueCount > 0 && <CueTrends aggregate={aggregate} />}
      <FramedSection title={t('notes.deeper')} hasRows>
        <ListRow icon='history' label={t('tonight.history.title')} onPress={() => navigate(PATHS.nights)} />
        <ListRow icon='account-multiple-outline' label={t('notes.guests.title')} onPress={() => navigate(PATHS.guestStats)} />
        <ListRow icon='album' label={t('notes.neverCued.title')} onPress={() => navigate(PATHS.neverCued)} />
      </FramedSection>
    </>
  )
}

export function LockedProNotes () {
  const { t } = useTranslation()
  return (
    <FramedSection title={t('notes.deeper')}>
      <AppText color='textMuted'>{t('notes.locked')}</AppText>
      <UpgradeButton reason='linerNotes' />
    </FramedSection>
  )
}
