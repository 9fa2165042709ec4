import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { ListRow } from '#booth/components/common/list-row.jsx'
import { PATHS } from '#booth/routes.js'
import { selectIsOwner } from '#booth/store/account.js'

import { PrinterStatusLabel } from './printer-status-label.jsx'

export function PrinterSettingsRow () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isOwner = useSelector(selectIsOwner)
  return isOwner && <ListRow label={t('device.printer.title')} accessory={<PrinterStatusLabel />} onPress={() => navigate(PATHS.printer)} />
}
