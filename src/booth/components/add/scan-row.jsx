// One barcode in the running list, with its lookup result.

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { Spinner } from '#booth/components/common/spinner.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { PATHS } from '#booth/routes.js'
import { selectRecordByBarcode } from '#booth/store/barcode-records.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { deleteRecords } from '#booth/store/crate-edits.js'
import { selectRecordById } from '#booth/store/crate.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

const COVER_SIZE = 56

function RecordScanRow ({ scan, record, onRemove }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const isDuplicate = scan.status === 'duplicate'
  const statusText = t(isDuplicate ? 'add.scan.duplicate' : 'add.scan.added')
  useAnnouncement(formatDetails([record.title, statusText]))
  const [undoScan] = useAsyncAction(async () => {
    await dispatch(deleteRecords({ recordIds: [record.id] }))
    onRemove(scan.barcode)
  })

  return (
    <View style={styles.row}>
      <Touchable style={styles.content} onPress={() => navigate(generatePath(PATHS.record, { recordId: record.id }))}>
        <Cover record={record} size={COVER_SIZE} />
        <View style={styles.texts}>
          <AppText variant='bodyStrong' numberOfLines={1}>{record.title}</AppText>
          <AppText variant='secondary' color='textMuted' numberOfLines={1}>{formatDetails([record.artist, record.year])}</AppText>
          <AppText variant='label' color={isDuplicate ? 'warning' : 'success'} aria-live='polite'>{statusText}</AppText>
        </View>
      </Touchable>
      {scan.status === 'added' && <Button size='small' label={t('common.undo')} onPress={undoScan} />}
    </View>
  )
}

function BarcodeScanRow ({ scan: { barcode, status }, onRetry, onRemove }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isOnline = useSelector(selectIsOnline)
  const displayStatus = status === 'queued' && !isOnline ? 'offline' : status
  const isRemovable = displayStatus === 'offline' || displayStatus === 'failed'
  const statusText = t(`add.scan.${displayStatus}`)
  useAnnouncement(statusText)

  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <View style={styles.emptyCover}>{displayStatus === 'queued' ? <Spinner /> : <Icon name='barcode' color='textMuted' />}</View>
        <View style={styles.texts}>
          <AppText variant='secondaryStrong'>{barcode}</AppText>
          <AppText variant='secondary' color={status === 'failed' ? 'error' : 'textMuted'} aria-live='polite'>{statusText}</AppText>
        </View>
      </View>
      {status === 'unmatched' && <Button size='small' label={t('add.typeIn.title')} onPress={() => navigate(`${PATHS.typeIn}?barcode=${barcode}`)} />}
      {status === 'failed' && <IconButton icon='refresh' label={t('common.retry')} onPress={() => onRetry(barcode)} />}
      {isRemovable && <IconButton icon='close' color='textMuted' label={t('add.scan.remove', { barcode })} onPress={() => onRemove(barcode)} />}
    </View>
  )
}

export const ScanRow = memo(function ScanRow ({ scan, onRetry, onRemove }) {
  // An unmatched barcode gets its record when the owner types the album in.
  const record = useSelector((state) => scan.status === 'unmatched'
    ? selectRecordByBarcode(state, scan.barcode)
    : selectRecordById(state, scan.recordId))
  if (record) return <RecordScanRow scan={scan} record={record} onRemove={onRemove} />
  const isRecordDeleted = Boolean(scan.recordId)
  return isRecordDeleted ? null : <BarcodeScanRow scan={scan} onRetry={onRetry} onRemove={onRemove} />
})

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg, borderBottomWidth: 1, borderColor: colors.divider },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm, paddingLeft: SPACE.lg },
  texts: { flex: 1 },
  emptyCover: { width: COVER_SIZE, height: COVER_SIZE, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: colors.outline }
}))
