// Creates the account of an invitee, without a booth.

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { AccountPage } from '#booth/components/account/account-page.jsx'
import { CredentialFields } from '#booth/components/account/credential-fields.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { useServices } from '#booth/hooks/use-services.js'
import { sendVerificationEmail } from '#booth/store/account-actions.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { signUpSchema } from '#shared/schemas/account.js'

export function StaffSignUpScreen ({ onOpenForm, onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { backend } = useServices()
  // Signing up closes this form, so a failure to send the email is shown as a toast.
  const [sendEmail] = useAsyncAction(() => dispatch(sendVerificationEmail()))
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit (credentials) {
      await backend.auth.signUp(credentials)
      await sendEmail()
    }
  })

  return (
    <AccountPage
      title={t('account.join.title')}
      footer={<SubmitFooter label={t('account.join.submit')} error={error} isPending={isPending} onPress={submitForm} />}
      onBack={onBack}
    >
      <AppText color='textMuted'>{t('account.join.text')}</AppText>
      <CredentialFields form={form} isNew onSubmit={submitForm} />
      {getErrorCode(error) === ERROR_CODES.EMAIL_IN_USE && <Banner icon='information-outline' text={t('account.join.oneBoothText')} />}
      <ButtonRow><Button label={t('account.join.signInLink')} variant='text' onPress={() => onOpenForm('signIn')} /></ButtonRow>
    </AccountPage>
  )
}
