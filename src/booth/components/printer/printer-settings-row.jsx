import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ListRow } from '#booth/components/common/list-row.jsx'
import { ProTag } from '#booth/components/plan/pro-tag.jsx'
import { PATHS } from '#booth/routes.js'
import { selectPrinterStatus } from '#booth/store/tickets.js'

import { PrinterStatusLabel } from './printer-status-label.jsx'

export function PrinterSettingsRow () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const accessory = useSelector(selectPrinterStatus) === 'needsPro' ? <ProTag /> : <PrinterStatusLabel />
  return <ListRow label={t('device.printer.title')} accessory={accessory} onPress={() => navigate(PATHS.printer)} />
}
