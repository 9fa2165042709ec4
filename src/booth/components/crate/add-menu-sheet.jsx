import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { MenuSheet } from '#booth/components/common/menu-sheet.jsx'
import { PATHS } from '#booth/routes.js'
import { selectMaxDocumentCount, selectRecordCount } from '#booth/store/crate.js'

const ADD_METHODS = [
  { name: 'barcode', icon: 'barcode-scan', path: PATHS.barcode },
  { name: 'search', icon: 'magnify', path: PATHS.catalogSearch },
  { name: 'shelfPhoto', icon: 'camera-outline', path: PATHS.shelfPhoto },
  { name: 'csv', icon: 'file-delimited-outline', path: PATHS.csvImport },
  { name: 'typeIn', icon: 'keyboard-outline', path: PATHS.typeIn },
  { name: 'youtube', icon: 'youtube', path: generatePath(PATHS.playlistImport, { kind: 'youtube' }) },
  { name: 'apple', icon: 'playlist-music-outline', path: generatePath(PATHS.playlistImport, { kind: 'apple' }) }
]

/** Lists the ways to add records. onSelect gets the path of the chosen one. */
export function AddMenuSheet ({ onSelect, ...sheetProps }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const recordCount = useSelector(selectRecordCount)
  const maxCount = useSelector((state) => selectMaxDocumentCount(state, 'records'))

  const methodItems = ADD_METHODS.map(({ name, icon, path }) => (
    { icon, label: t(`crate.add.${name}.label`), detail: t(`crate.add.${name}.detail`), onPress: () => onSelect(path) }
  ))
  return (
    <MenuSheet
      title={t('crate.add.title')}
      eyebrow={maxCount === Infinity ? null : t('crate.add.usage', { recordCount, maxCount })}
      items={[...methodItems, { icon: 'history', label: t('crate.add.history'), onPress: () => navigate(PATHS.imports) }]}
      {...sheetProps}
    />
  )
}
