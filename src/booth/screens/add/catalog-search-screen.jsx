// Adds records from a search of the catalogs.

import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'

import { CatalogSearch } from '#booth/components/add/catalog-search.jsx'
import { SearchResultRow } from '#booth/components/add/search-result-row.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { PATHS } from '#booth/routes.js'

export function CatalogSearchScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  return (
    <Screen title={t('add.search.title')}>
      <CatalogSearch
        fallbackAction={<Button variant='primary' label={t('add.typeIn.title')} onPress={() => navigate(PATHS.typeIn)} />}
        renderAlbum={(album) => <SearchResultRow album={album} />}
      />
    </Screen>
  )
}
