// Why an account can no longer open its booth.

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AccountNotice } from '#booth/components/account/account-notice.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { acknowledgeRevocation } from '#booth/store/account-actions.js'
import { selectBooth, selectRevocationReason } from '#booth/store/account.js'

export function RevokedScreen ({ onOpenForm }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const reason = useSelector(selectRevocationReason)
  const boothName = useSelector(selectBooth)?.name ?? t('account.revoked.unknownBooth')
  const [handleContinue, { isPending, error }] = useAsyncAction(() => dispatch(acknowledgeRevocation()), { hasInlineError: true })
  return (
    <AccountNotice
      icon='account-off-outline'
      title={t(`account.revoked.${reason}.title`)}
      text={t(`account.revoked.${reason}.text`, { boothName })}
      onDeleteAccount={() => onOpenForm('deleteAccount')}
    >
      <SubmitFooter label={t('account.revoked.continue')} error={error} isPending={isPending} onPress={handleContinue} />
    </AccountNotice>
  )
}

export function SuspendedScreen ({ onOpenForm }) {
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  return (
    <AccountNotice
      icon='pause'
      title={t('account.suspended.title')}
      text={t('account.suspended.text', { boothName: booth.name })}
      onDeleteAccount={() => onOpenForm('deleteAccount')}
    />
  )
}

export function DeletingScreen () {
  const { t } = useTranslation()
  return <AccountNotice icon='delete-clock-outline' title={t('account.deleting.title')} text={t('account.deleting.text')} />
}
