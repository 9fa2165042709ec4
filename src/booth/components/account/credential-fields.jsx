// The email and password fields of a form, with the hints that password managers read.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FormField } from '#booth/components/common/form-field.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { MIN_PASSWORD_LENGTH } from '#shared/schemas/account.js'

export function EmailField (fieldProps) {
  const { t } = useTranslation()
  return (
    <FormField
      name='email'
      label={t('account.email')}
      invalidText={t('account.invalidEmail')}
      inputMode='email'
      autoComplete='email'
      autoCapitalize='none'
      autoCorrect={false}
      {...fieldProps}
    />
  )
}

export function PasswordField ({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)
  const lengthText = t('account.passwordLength', { minLength: MIN_PASSWORD_LENGTH })
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
      color='textMuted'
      onPress={() => setIsVisible(!isVisible)}
    />
  )
  return (
    <FormField
      name='password'
      label={t('account.password')}
      hintText={isNew && lengthText}
      invalidText={lengthText}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize='none'
      autoCorrect={false}
      trailing={visibilityButton}
      {...fieldProps}
    />
  )
}

/** The return key moves from the email to the password, and then calls onSubmit. */
export function CredentialFields ({ form, isNew, isReadOnly = false, onSubmit }) {
  return (
    <>
      <EmailField
        control={form.control}
        readOnly={isReadOnly}
        textContentType='username'
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} isNew={isNew} readOnly={isReadOnly} enterKeyHint='done' onSubmitEditing={onSubmit} />
    </>
  )
}
