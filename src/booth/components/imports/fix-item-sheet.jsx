import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AlbumNameFields } from '#booth/components/add/album-name-fields.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { formatItemName } from '#shared/imports/import-status.js'
import { itemCorrectionSchema } from '#shared/schemas/import.js'

/** Asks for the artist and album of an item that the import did not add, and adds that record. */
export function FixItemSheet ({ importId, item, isOpen, onClose }) {
  const { t } = useTranslation()
  const { backend } = useServices()
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const defaultValues = { artist: item.artist, title: item.song ? item.song.albumTitle ?? '' : item.title }
  const form = useForm({ resolver: zodResolver(itemCorrectionSchema), defaultValues })

  const [fixItem, { isPending }] = useAsyncAction(async ({ artist, title }) => {
    const { status } = await backend.callFunction('fixImportItem', { importId, chunkIndex: item.chunkIndex, itemNumber: item.number, artist, title })
    closeThenRun(() => showToast({ text: status === 'added' ? t('imports.fix.added', { title }) : t('errors.DUPLICATE_RECORD') }))
  })
  const submitForm = form.handleSubmit(fixItem)

  return (
    <Sheet isOpen={isOpen} isPending={isPending} title={t('imports.fix.title')} onClose={onClose} onHidden={handleHidden}>
      <AppText variant='secondary' color='textMuted' numberOfLines={4}>
        {item.song ? t('imports.fix.songText', { name: formatItemName(item) }) : t('imports.fix.recordText')}
      </AppText>
      <AlbumNameFields form={form} onSubmit={submitForm} />
      <Button label={t('add.typeIn.submit')} variant='primary' size='large' isPending={isPending} onPress={submitForm} />
    </Sheet>
  )
}
