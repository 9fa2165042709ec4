import { useTranslation } from 'react-i18next'
import { generatePath, useNavigate } from 'react-router-native'

import { Icon } from '#booth/components/common/icon.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { PATHS } from '#booth/routes.js'
import { formatDetails } from '#shared/text/format.js'

const ICONS_BY_STATUS = {
  matched: { name: 'check', color: 'success' },
  pending: { name: 'timer-sand', color: 'textMuted' },
  unmatched: { name: 'magnify', color: 'textMuted' },
  skipped: { name: 'chevron-right', color: 'textMuted' }
}

/** A record with the state of its lookup. One that no catalog matched opens the search for its match. */
export function ImportedRecordRow ({ record, isFramed }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { id: recordId, artist, title, enrichmentStatus } = record
  return (
    <RecordRow
      record={record}
      detail={artist}
      isFramed={isFramed}
      aria-label={formatDetails([title, artist, t(`imports.lookupStatuses.${enrichmentStatus}`)])}
      trailing={<Icon size={20} {...ICONS_BY_STATUS[enrichmentStatus]} />}
      onPress={() => navigate(generatePath(enrichmentStatus === 'unmatched' ? PATHS.matchRecord : PATHS.record, { recordId }))}
    />
  )
}
