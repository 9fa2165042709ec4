// The crate by genre, decade and BPM. Tapping a bar opens its records.

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { createSearchParams, useNavigate } from 'react-router-native'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { PATHS } from '#booth/routes.js'
import { BIN_SIZE, getBinCounts, getGenreCounts } from '#shared/stats/crate-stats.js'

import { ColumnChart, RowChart } from './bar-charts.jsx'

function ChartSection ({ title, bars, Chart }) {
  const { t } = useTranslation()
  const hasBars = bars.length > 0
  return (
    <FramedSection title={title} hasRows={Chart === RowChart || !hasBars}>
      {hasBars ? <Chart bars={bars} /> : <ListRow label={t('notes.noValues')} color='textMuted' />}
    </FramedSection>
  )
}

export function CrateCharts ({ records }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const counts = useMemo(() => ({
    genres: getGenreCounts(records),
    decades: getBinCounts(records.map((record) => record.year)),
    bpms: getBinCounts(records.map((record) => record.bpm))
  }), [records])

  const createBar = ({ label, name = label, count, filters }) => ({
    label,
    count,
    description: `${name}, ${t('crate.recordCount', { count })}`,
    onPress: () => navigate({ pathname: PATHS.filteredRecords, search: `?${createSearchParams(filters)}` })
  })
  const genreBars = counts.genres.map(({ genres, count }) => (
    createBar({ label: genres.length === 1 ? genres[0] : t('notes.otherGenres'), count, filters: { genre: genres } })
  ))
  const decadeBars = counts.decades.map(({ start, count }) => (
    createBar({ label: `${String(start).slice(2)}s`, name: t('crate.list.decade', { decade: start }), count, filters: { decade: String(start) } })
  ))
  const bpmBars = counts.bpms.map(({ start, count }) => (
    createBar({ label: String(start), name: t('notes.bpmRange', { start, end: start + BIN_SIZE - 1 }), count, filters: { bpm: String(start) } })
  ))

  return (
    <>
      <ChartSection title={t('notes.genre')} bars={genreBars} Chart={RowChart} />
      <ChartSection title={t('notes.decade')} bars={decadeBars} Chart={ColumnChart} />
      <ChartSection title={t('notes.bpm')} bars={bpmBars} Chart={ColumnChart} />
    </>
  )
}
