// The menu button of a set, with its rename and delete sheets.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { MenuSheet } from '#booth/components/common/menu-sheet.jsx'
import { useSheets } from '#booth/components/common/use-sheets.js'
import { TextEntrySheet } from '#booth/components/crate/text-entry-sheet.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useScreen } from '#booth/hooks/use-screen.js'
import { deleteSet, renameSet } from '#booth/store/crate-edits.js'
import { selectOpenSetId } from '#booth/store/crate.js'
import { setNameSchema } from '#shared/schemas/crate-edits.js'
import { SPACE } from '#shared/theme/tokens.js'

/** startEdit(action) runs action unless the set is read-only. */
export function SetMenu ({ set, startEdit }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { closeScreen } = useScreen()
  const isOpenTonight = useSelector(selectOpenSetId) === set.id
  const { openSheet, getSheetProps } = useSheets()

  const [handleDelete] = useAsyncAction(() => {
    closeScreen()
    return dispatch(deleteSet({ setId: set.id }))
  })

  return (
    <View style={styles.menu}>
      <IconButton icon='dots-horizontal' label={t('crate.set.options')} onPress={() => openSheet('menu')} />
      <MenuSheet
        title={set.name}
        items={[
          { icon: 'pencil-outline', label: t('crate.set.rename'), onPress: () => startEdit(() => openSheet('rename')) },
          { icon: 'trash-can-outline', label: t('crate.set.delete'), color: 'error', onPress: () => openSheet('delete') }
        ]}
        {...getSheetProps('menu')}
      />
      <TextEntrySheet
        title={t('crate.set.rename')}
        label={t('crate.sets.name')}
        schema={setNameSchema}
        initialText={set.name}
        submitLabel={t('common.save')}
        onSave={(name) => dispatch(renameSet({ setId: set.id, name }))}
        {...getSheetProps('rename')}
      />
      <ConfirmSheet
        title={t(isOpenTonight ? 'crate.set.deleteOpenTitle' : 'crate.set.deleteTitle')}
        text={t(isOpenTonight ? 'crate.set.deleteOpenText' : 'crate.set.deleteText')}
        confirmLabel={t(isOpenTonight ? 'crate.set.deleteOpenConfirm' : 'crate.set.delete')}
        isDestructive
        onConfirm={handleDelete}
        {...getSheetProps('delete')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -SPACE.sm }
})
