// Sign-in for owners and staff. The password reset opens over it, so that the typed email is kept.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AccountPage } from '#booth/components/account/account-page.jsx'
import { CredentialFields } from '#booth/components/account/credential-fields.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { useServices } from '#booth/hooks/use-services.js'
import { signInSchema } from '#shared/schemas/account.js'

import { ResetPasswordScreen } from './reset-password-screen.jsx'

export function SignInScreen ({ onBack }) {
  const { t } = useTranslation()
  const { backend } = useServices()
  const [isResetOpen, setIsResetOpen] = useState(false)
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: signInSchema, defaultValues: { email: '', password: '' }, onSubmit: backend.auth.signIn
  })

  if (isResetOpen) return <ResetPasswordScreen initialEmail={form.getValues('email')} onBack={() => setIsResetOpen(false)} />
  return (
    <AccountPage
      title={t('account.signIn')}
      footer={<SubmitFooter label={t('account.signIn')} error={error} isPending={isPending} onPress={submitForm} />}
      onBack={onBack}
    >
      <AppText color='textMuted'>{t('account.signInText')}</AppText>
      <CredentialFields form={form} onSubmit={submitForm} />
      <ButtonRow><Button label={t('account.reset.link')} variant='text' onPress={() => setIsResetOpen(true)} /></ButtonRow>
    </AccountPage>
  )
}
