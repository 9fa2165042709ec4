import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AlbumNameFields } from '#booth/components/add/album-name-fields.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'

const resolver = zodResolver(recordFieldsSchema.pick({ artist: true, title: true }))

/** Names a candidate that no catalog has. A spine usually reads artist first, so the form starts that way. */
export function CandidateNameSheet ({ isOpen, candidate: { album, phrases }, onSubmit, onClose }) {
  const { t } = useTranslation()
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const defaultValues = { artist: album?.artist ?? phrases[0], title: album?.title ?? phrases.slice(1).join(' ') }
  const form = useForm({ resolver, defaultValues })
  const submitForm = form.handleSubmit((names) => closeThenRun(() => onSubmit(names)))
  return (
    <Sheet isOpen={isOpen} title={t('shelf.correction.typeIn')} onClose={onClose} onHidden={handleHidden}>
      <AlbumNameFields form={form} onSubmit={submitForm} />
      <Button variant='primary' size='large' label={t('shelf.correction.confirm')} onPress={submitForm} />
    </Sheet>
  )
}
