// A catalog album. One tap adds it to the crate, or opens the record when it is there already.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { PATHS } from '#booth/routes.js'
import { selectDuplicateRecordId } from '#booth/store/catalog.js'
import { addRecord, deleteRecords } from '#booth/store/crate-edits.js'
import { SPACE } from '#shared/theme/tokens.js'

export function SearchResultRow ({ album }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  // A result's year can be that of a reissue, so the lookup fills it in. Self-titled albums need it to be told apart.
  const fields = { ...album, year: album.artist === album.title ? album.year : null, source: 'search', enrichmentStatus: 'pending' }
  const recordId = useSelector((state) => selectDuplicateRecordId(state, fields))

  const [undoAdd] = useAsyncAction((addedId) => dispatch(deleteRecords({ recordIds: [addedId] })))
  const [addAlbum] = useAsyncAction(async () => {
    const addedId = await dispatch(addRecord({ fields }))
    showToast({ text: t('add.search.added', { title: album.title }), action: { label: t('common.undo'), onPress: () => undoAdd(addedId) } })
  })

  if (!recordId) {
    const label = t('add.search.addAlbum', { title: album.title, artist: album.artist })
    return <RecordRow record={album} aria-label={label} trailing={<Icon name='plus' color='accentText' />} onPress={addAlbum} />
  }

  const crateMark = (
    <View style={styles.crateMark}>
      <Icon name='check' size={16} color='success' />
      <AppText variant='label' color='success' isAccessory>{t('add.search.inCrate')}</AppText>
    </View>
  )
  return <RecordRow record={album} trailing={crateMark} onPress={() => navigate(generatePath(PATHS.record, { recordId }))} />
}

const styles = StyleSheet.create({
  crateMark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs }
})
