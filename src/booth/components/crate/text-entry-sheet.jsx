import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { FormField } from '#booth/components/common/form-field.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'

/**
 * Asks for one line of text, which schema parses. onSaved gets the result of onSave once the sheet has closed.
 * Unsaved text is still there when the sheet opens again.
 */
export function TextEntrySheet ({ label, hintText, schema, initialText = '', submitLabel, onSave, onSaved, onClose, ...sheetProps }) {
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(z.object({ text: schema })), values: { text: initialText } })

  const [saveText, { isPending, error }] = useAsyncAction(async ({ text }) => {
    const result = await onSave(text)
    closeThenRun(() => {
      reset()
      onSaved?.(result)
    })
  }, { hasInlineError: true })
  const submitForm = handleSubmit(saveText)

  return (
    <Sheet isPending={isPending} onClose={onClose} onHidden={handleHidden} {...sheetProps}>
      <FormField control={control} name='text' label={label} hintText={hintText} autoFocus enterKeyHint='done' onSubmitEditing={submitForm} />
      <SubmitFooter label={submitLabel} error={error} isPending={isPending} onPress={submitForm} />
    </Sheet>
  )
}
