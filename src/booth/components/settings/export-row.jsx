// Exports the crate as this phone shows it, so it also works offline.

import { DateTime } from 'luxon'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { ListRow } from '#booth/components/common/list-row.jsx'
import { Spinner } from '#booth/components/common/spinner.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { ProTag } from '#booth/components/plan/pro-tag.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectIsCrateLoaded, selectRecords } from '#booth/store/crate.js'
import { upgradeOpened } from '#booth/store/upgrade.js'
import { formatCrateCsv } from '#shared/crate/format-crate-csv.js'
import { sortByCreation } from '#shared/crate/plan-rules.js'

export function ExportRow ({ isPro }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { share } = useServices().adapters
  const records = useSelector(selectRecords)
  const isCrateLoaded = useSelector(selectIsCrateLoaded)

  const [exportCrate] = useAsyncAction(() => {
    if (records.length === 0) return showToast({ text: t('settings.exportEmpty') })
    const text = formatCrateCsv(sortByCreation({ documents: records, collectionName: 'records' }))
    return share.shareTextFile({ fileName: `cueslip-crate-${DateTime.now().toISODate()}.csv`, mimeType: 'text/csv', text })
  })

  if (!isPro) return <ListRow label={t('settings.export')} accessory={<ProTag />} onPress={() => dispatch(upgradeOpened('export'))} />
  return (
    <ListRow label={t('settings.export')} value='CSV' accessory={!isCrateLoaded && <Spinner />} isDisabled={!isCrateLoaded} onPress={exportCrate} />
  )
}
