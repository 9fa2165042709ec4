// Sends the link that sets a new password.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AccountPage } from '#booth/components/account/account-page.jsx'
import { EmailField } from '#booth/components/account/credential-fields.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { useServices } from '#booth/hooks/use-services.js'
import { resetPasswordSchema } from '#shared/schemas/account.js'

export function ResetPasswordScreen ({ initialEmail, onBack }) {
  const { t, i18n } = useTranslation()
  const { backend } = useServices()
  const [recipientEmail, setRecipientEmail] = useState(null)
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: resetPasswordSchema,
    defaultValues: { email: initialEmail },
    async onSubmit ({ email }) {
      await backend.auth.sendPasswordReset({ email, language: i18n.language })
      setRecipientEmail(email)
    }
  })

  if (recipientEmail) {
    return (
      <AccountPage title={t('account.reset.title')} onBack={onBack}>
        <EmptyState icon='email-check-outline' title={t('account.reset.sentTitle')} text={t('account.reset.sentText', { email: recipientEmail })}>
          <Button label={t('account.reset.backToSignIn')} variant='primary' onPress={onBack} />
        </EmptyState>
      </AccountPage>
    )
  }
  return (
    <AccountPage
      title={t('account.reset.title')}
      footer={<SubmitFooter label={t('account.reset.submit')} error={error} isPending={isPending} onPress={submitForm} />}
      onBack={onBack}
    >
      <AppText color='textMuted'>{t('account.reset.text')}</AppText>
      <EmailField control={form.control} enterKeyHint='send' onSubmitEditing={submitForm} />
    </AccountPage>
  )
}
