// A record's remaining fields, and links to the catalogs that its data came from.

import { useTranslation } from 'react-i18next'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { useOpenUrl } from '#booth/hooks/use-open-url.js'
import { formatDate, formatDetails } from '#shared/text/format.js'

export function RecordDetailsSection ({ record }) {
  const { t, i18n } = useTranslation()
  const openUrl = useOpenUrl()

  return (
    <FramedSection title={t('crate.record.details')} hasRows>
      {record.aliases.length > 0 && <ListRow label={t('crate.fields.aliases')} detail={formatDetails(record.aliases)} />}
      {Boolean(record.barcode) && <ListRow label={t('crate.fields.barcode')} value={record.barcode} />}
      <ListRow label={t('crate.record.added')} value={formatDate({ timeMs: record.addedAt, language: i18n.language, hasYear: true })} />
      {record.sourceLinks.map(({ provider, url }) => (
        <ListRow
          key={provider}
          role='link'
          label={t(`crate.record.sources.${provider}`)}
          trailing={<Icon name='open-in-new' size={18} color='textMuted' />}
          onPress={() => openUrl(url)}
        />
      ))}
    </FramedSection>
  )
}
