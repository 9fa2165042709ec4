// The crate above another tab, so that going back returns to the chart that opened it.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { SyncBanner } from '#booth/components/crate/crate-banners.jsx'
import { RecordListScreen } from '#booth/components/crate/record-list-screen.jsx'
import { PATHS } from '#booth/routes.js'
import { selectRecords } from '#booth/store/crate.js'

export function FilteredRecordsScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const records = useSelector(selectRecords)

  const emptyState = (
    <EmptyState icon='album' title={t('crate.empty.title')} text={t('crate.empty.text')}>
      <Button label={t('crate.empty.goToCrate')} variant='primary' onPress={() => navigate(PATHS.crate)} />
    </EmptyState>
  )
  return <RecordListScreen title={t('crate.list.title')} records={records} banners={<SyncBanner />} emptyState={emptyState} />
}
