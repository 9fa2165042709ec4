import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { FormField } from '#booth/components/common/form-field.jsx'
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
  const { control, handleSubmit, setFocus } = useForm({ resolver: zodResolver(itemCorrectionSchema), defaultValues })

  const [fixItem, { isPending }] = useAsyncAction(async ({ artist, title }) => {
    const { status } = await backend.callFunction('fixImportItem', { importId, chunkIndex: item.chunkIndex, itemNumber: item.number, artist, title })
    closeThenRun(() => showToast({ text: status === 'added' ? t('imports.fix.added', { title }) : t('errors.DUPLICATE_RECORD') }))
  })
  const submitForm = handleSubmit(fixItem)

  return (
    <Sheet isOpen={isOpen} isPending={isPending} title={t('imports.fix.title')} onClose={onClose} onHidden={handleHidden}>
      <AppText variant='secondary' color='textMuted' numberOfLines={4}>
        {item.song ? t('imports.fix.songText', { name: formatItemName(item) }) : t('imports.fix.recordText')}
      </AppText>
      <FormField
        control={control}
        name='artist'
        label={t('imports.fields.artist')}
        autoCorrect={false}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => setFocus('title')}
      />
      <FormField control={control} name='title' label={t('imports.fields.title')} autoCorrect={false} enterKeyHint='done' onSubmitEditing={submitForm} />
      <Button label={t('imports.fix.submit')} variant='primary' size='large' isPending={isPending} onPress={submitForm} />
    </Sheet>
  )
}
