// One edit of the queue. A refused one gives its reason, and the owner sends it again or discards it.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { getDividedRowStyle } from '#booth/components/common/row-styles.js'
import { UpgradeButton } from '#booth/components/plan/upgrade-controls.jsx'
import { UNREADABLE_EDIT_TYPE } from '#booth/storage/stored-edits.js'
import { removeEdit, retryEdit } from '#booth/store/edit-queue-thunks.js'
import { getUpgradeReason } from '#booth/store/upgrade.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

const FIELDS_SHOWN_WITH_VALUE = ['title', 'artist', 'year', 'genre', 'bpm', 'shelfLocation', 'barcode']
const FIELDS_SHOWN_BY_NAME = ['tracks', 'aliases', 'coverUrl', 'isAvailable']

function formatEditDetail ({ t, edit: { type, input: { fields = {}, recordIds = [], setId } } }) {
  if (type === 'addRecord') return fields.artist
  const isChanged = (name) => name in fields
  const hasRecordCount = setId ? recordIds.length > 0 : recordIds.length > 1
  return formatDetails([
    hasRecordCount && t('crate.recordCount', { count: recordIds.length }),
    ...FIELDS_SHOWN_WITH_VALUE.filter(isChanged).map((name) => `${t(`crate.fields.${name}`)}: ${fields[name] ?? '—'}`),
    ...FIELDS_SHOWN_BY_NAME.filter(isChanged).map((name) => t(`crate.fields.${name}`))
  ])
}

function RefusalDetail ({ edit }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isUnreadable = edit.type === UNREADABLE_EDIT_TYPE
  const upgradeReason = getUpgradeReason({ details: { code: edit.errorCode } })

  return (
    <View style={styles.refusal}>
      <AppText variant='secondary' color='error'>{t(isUnreadable ? 'crate.edits.unreadableReason' : `errors.${edit.errorCode}`)}</AppText>
      <ButtonRow>
        {Boolean(upgradeReason) && <UpgradeButton reason={upgradeReason} variant='outline' size='small' />}
        {!isUnreadable && <Button label={t('common.retry')} size='small' onPress={() => dispatch(retryEdit(edit))} />}
        <Button label={t('common.discard.confirm')} size='small' onPress={() => dispatch(removeEdit(edit))} />
      </ButtonRow>
    </View>
  )
}

export function UnsentEditRow ({ edit }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const isRefused = edit.status === 'refused'
  const detail = formatEditDetail({ t, edit })

  return (
    <View style={styles.row}>
      <Icon name={isRefused ? 'alert-circle-outline' : 'cloud-upload-outline'} size={20} color={isRefused ? 'error' : 'textMuted'} />
      <View style={styles.texts}>
        <AppText variant='label' color='textMuted'>
          {formatDetails([t(`crate.edits.types.${edit.type}`), t(isRefused ? 'crate.edits.refused' : 'crate.edits.waiting')])}
        </AppText>
        {Boolean(edit.subject) && <AppText variant='bodyStrong' numberOfLines={2}>{edit.subject}</AppText>}
        {Boolean(detail) && <AppText variant='secondary' color='textMuted'>{detail}</AppText>}
        {isRefused && <RefusalDetail edit={edit} />}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { ...getDividedRowStyle(colors), flexDirection: 'row', gap: SPACE.md },
  texts: { flex: 1, gap: 2, paddingTop: 2 },
  refusal: { gap: SPACE.sm, paddingTop: SPACE.xs }
}))
