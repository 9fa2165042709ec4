// Creates a booth, and its owner's account unless one is signed in already.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AccountPage } from '#booth/components/account/account-page.jsx'
import { BoothNameField } from '#booth/components/account/booth-name-field.jsx'
import { BoothTypeField } from '#booth/components/account/booth-type-field.jsx'
import { CredentialFields } from '#booth/components/account/credential-fields.jsx'
import { LanguageSwitch } from '#booth/components/account/language-switch.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useFormSubmit } from '#booth/hooks/use-form-submit.js'
import { createBooth } from '#booth/store/account-actions.js'
import { selectUser } from '#booth/store/account.js'
import { signUpSchema } from '#shared/schemas/account.js'
import { createBoothSchema } from '#shared/schemas/booth.js'

const boothFormSchema = createBoothSchema.pick({ name: true, type: true })
const boothAndAccountFormSchema = boothFormSchema.extend(signUpSchema.shape)

export function CreateBoothScreen ({ onBack }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isSignedIn = Boolean(useSelector(selectUser))
  // Submitting signs the user in before the booth exists. The fields stay, so that the form does not shift meanwhile.
  const [hasCredentialFields] = useState(!isSignedIn)
  const { form, submitForm, isPending, error } = useFormSubmit({
    schema: hasCredentialFields ? boothAndAccountFormSchema : boothFormSchema,
    defaultValues: { name: '', type: 'venue', email: '', password: '' },
    onSubmit: (values) => dispatch(createBooth(values))
  })

  return (
    <AccountPage
      title={t('account.create.title')}
      footer={<SubmitFooter label={t('account.create.submit')} error={error} isPending={isPending} onPress={submitForm} />}
      isDirty={form.formState.isDirty}
      onBack={onBack}
    >
      {hasCredentialFields && <CredentialFields form={form} isNew isReadOnly={isSignedIn} onSubmit={() => form.setFocus('name')} />}
      <BoothNameField control={form.control} enterKeyHint='done' />
      <BoothTypeField control={form.control} />
      <LanguageSwitch />
    </AccountPage>
  )
}
