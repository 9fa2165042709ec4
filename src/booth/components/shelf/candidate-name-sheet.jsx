import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { FormField } from '#booth/components/common/form-field.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'

const resolver = zodResolver(recordFieldsSchema.pick({ artist: true, title: true }))

/** Names a candidate that no catalog has. A spine usually reads artist first, so the form starts that way. */
export function CandidateNameSheet ({ isOpen, candidate: { album, phrases }, onSubmit, onClose }) {
  const { t } = useTranslation()
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const defaultValues = { artist: album?.artist ?? phrases[0], title: album?.title ?? phrases.slice(1).join(' ') }
  const { control, handleSubmit, setFocus } = useForm({ resolver, defaultValues })
  const submitForm = handleSubmit((names) => closeThenRun(() => onSubmit(names)))
  const fieldProps = { control, autoCapitalize: 'words', autoCorrect: false }
  return (
    <Sheet isOpen={isOpen} title={t('shelf.correction.typeIn')} onClose={onClose} onHidden={handleHidden}>
      <FormField {...fieldProps} name='artist' label={t('add.typeIn.artist')} enterKeyHint='next' submitBehavior='submit' onSubmitEditing={() => setFocus('title')} />
      <FormField {...fieldProps} name='title' label={t('add.typeIn.albumTitle')} enterKeyHint='done' onSubmitEditing={submitForm} />
      <Button variant='primary' size='large' label={t('shelf.correction.confirm')} onPress={submitForm} />
    </Sheet>
  )
}
