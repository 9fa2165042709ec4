import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'

// Discogs prescribes this wording, so it is not translated.
const DISCOGS_NOTICE = 'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ' +
  '‘Discogs’ is a trademark of Zink Media, LLC.'

export function DataSourcesRow () {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow label={t('settings.dataSources.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('settings.dataSources.title')} onClose={() => setIsOpen(false)}>
        <AppText>{t('settings.dataSources.text')}</AppText>
        <AppText variant='secondary' color='textMuted'>{DISCOGS_NOTICE}</AppText>
      </Sheet>
    </>
  )
}
