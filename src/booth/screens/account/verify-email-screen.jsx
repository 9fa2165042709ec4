// Waits for an account with no booth to verify its email, which an invite requires.

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AccountNotice } from '#booth/components/account/account-notice.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { refreshUser, sendVerificationEmail } from '#booth/store/account-actions.js'
import { selectIsForeground } from '#booth/store/connection.js'
import { showError } from '#booth/store/show-error.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

export function VerifyEmailScreen ({ onOpenForm }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isForeground = useSelector(selectIsForeground)

  // The link opens in another app, so a return to this one is the moment to check.
  useEffect(() => {
    if (isForeground) dispatch(refreshUser()).catch((error) => dispatch(showError(error)))
  }, [dispatch, isForeground])

  const [checkVerification, checkStatus] = useAsyncAction(async () => {
    const user = await dispatch(refreshUser())
    if (!user?.isEmailVerified) throw createCodedError({ code: ERROR_CODES.EMAIL_NOT_VERIFIED, message: 'isEmailVerified=false' })
  }, { hasInlineError: true })

  const [resendEmail, resendStatus] = useAsyncAction(async () => {
    await dispatch(sendVerificationEmail())
    showToast({ text: t('account.verify.resent') })
  })

  return (
    <AccountNotice
      icon='email-outline'
      title={t('account.verify.title')}
      text={t('account.verify.text')}
      onDeleteAccount={() => onOpenForm('deleteAccount')}
    >
      <SubmitFooter label={t('account.verify.check')} error={checkStatus.error} isPending={checkStatus.isPending} onPress={checkVerification} />
      <Button label={t('account.verify.resend')} size='large' isPending={resendStatus.isPending} onPress={resendEmail} />
      <Button label={t('account.createOwnBooth')} variant='text' onPress={() => onOpenForm('createBooth')} />
    </AccountNotice>
  )
}
