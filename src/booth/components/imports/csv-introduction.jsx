import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'

/** What the CSV screen shows until a readable file is picked. */
export function CsvIntroduction ({ isPending, onPickFile }) {
  const { t } = useTranslation()
  return (
    <>
      <EmptyState icon='file-delimited-outline' title={t('imports.csv.introTitle')} text={t('imports.csv.introText')}>
        <Button label={t('imports.csv.chooseFile')} variant='primary' isPending={isPending} onPress={onPickFile} />
      </EmptyState>
      <FramedSection title={t('imports.csv.formats')} hasRows>
        <ListRow icon='table' label={t('imports.csv.spreadsheet')} detail={t('imports.csv.spreadsheetHint')} />
        <ListRow icon='album' label={t('imports.csv.discogs')} detail={t('imports.csv.discogsHint')} />
      </FramedSection>
    </>
  )
}
