import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { getMostCuedQuery } from '#booth/backend/night-queries.js'
import { AppText } from '#booth/components/common/app-text.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { useLiveQuery } from '#booth/hooks/use-live-data.js'
import { PATHS } from '#booth/routes.js'
import { selectBoothId } from '#booth/store/account.js'
import { selectRecordById } from '#booth/store/crate.js'

const RANK_COUNT = 10

export function MostCued () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { data: recordStats, error } = useLiveQuery(getMostCuedQuery(useSelector(selectBoothId)))
  const records = useSelector((state) => recordStats?.map(({ id }) => selectRecordById(state, id)), shallowEqual)
  const entries = recordStats
    ?.map(({ cueCount }, index) => ({ cueCount, record: records[index] }))
    .filter(({ record }) => record)
    .slice(0, RANK_COUNT)

  return (
    <FramedSection title={t('notes.mostCued')} hasRows>
      {!entries && <LoadingState error={error} rowCount={3} />}
      {entries?.length === 0 && <ListRow label={t('notes.noCues')} color='textMuted' />}
      {entries?.map(({ record, cueCount }, index) => (
        <RecordRow
          key={record.id}
          record={record}
          detail={record.artist}
          isFramed
          leading={<AppText variant='headline' color='textMuted' isAccessory style={styles.rank}>{index + 1}</AppText>}
          trailing={<AppText variant='secondary' color='textMuted' isAccessory>{t('notes.cueCount', { count: cueCount })}</AppText>}
          onPress={() => navigate(generatePath(PATHS.record, { recordId: record.id }))}
        />
      ))}
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  rank: { minWidth: 28 }
})
