import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LiveList } from '#booth/components/common/live-list.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useLiveDocument } from '#booth/hooks/use-live-data.js'
import { PATHS } from '#booth/routes.js'
import { selectBoothId } from '#booth/store/account.js'
import { selectRecords } from '#booth/store/crate.js'
import { selectSessionCues } from '#booth/store/queue.js'
import { getAllTimeAggregatePath } from '#shared/documents/paths.js'
import { getNeverCuedRecords } from '#shared/stats/crate-stats.js'
import { formatCount } from '#shared/text/format.js'

export function NeverCuedScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const records = useSelector(selectRecords)
  const activeCues = useSelector(selectSessionCues)
  const { data: aggregate, error } = useLiveDocument(getAllTimeAggregatePath(useSelector(selectBoothId)))
  const neverCuedRecords = useMemo(() => (
    aggregate === undefined ? undefined : getNeverCuedRecords({ records, aggregate, activeCues })
  ), [records, aggregate, activeCues])

  return (
    <Screen title={t('notes.neverCued.title')} titleDetail={neverCuedRecords && formatCount(neverCuedRecords.length)}>
      <LiveList
        data={neverCuedRecords}
        error={error}
        renderItem={({ item }) => <RecordRow record={item} onPress={() => navigate(generatePath(PATHS.record, { recordId: item.id }))} />}
        emptyState={<EmptyState icon='album' title={t('notes.neverCued.emptyTitle')} text={t('notes.neverCued.emptyText')} />}
      />
    </Screen>
  )
}
