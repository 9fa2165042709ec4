import { useTranslation } from 'react-i18next'

import { EmailField } from '#booth/components/account/credential-fields.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { useIdempotentCall } from '#booth/hooks/use-idempotent-call.js'
import { inviteStaffSchema } from '#shared/schemas/staff.js'

const inviteFormSchema = inviteStaffSchema.pick({ email: true })

/** Creates an invite, closes itself, then calls onInvited(email). */
export function InviteSheet ({ isOpen, onClose, onInvited }) {
  const { t } = useTranslation()
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const inviteStaff = useIdempotentCall({ functionName: 'inviteStaff', idName: 'inviteId' })

  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: inviteFormSchema,
    defaultValues: { email: '' },
    async onSubmit ({ email }) {
      await inviteStaff({ email })
      closeThenRun(() => {
        form.reset()
        onInvited(email)
      })
    }
  })

  return (
    <Sheet isOpen={isOpen} isPending={isPending} title={t('staff.invite')} onClose={onClose} onHidden={handleHidden}>
      <EmailField
        control={form.control}
        hintText={t('staff.inviteHint')}
        autoComplete='off'
        autoFocus
        enterKeyHint='done'
        onSubmitEditing={submitForm}
      />
      <SubmitFooter label={t('staff.inviteAndShare')} error={error} isPending={isPending} onPress={submitForm} />
    </Sheet>
  )
}
