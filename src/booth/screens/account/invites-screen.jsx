// The open invites of a verified account with no booth.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { AccountNotice } from '#booth/components/account/account-notice.jsx'
import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { acceptStaffInvite, refreshUser } from '#booth/store/account-actions.js'
import { useStaffInvitesQuery } from '#booth/store/account-queries.js'

function getNoticeName (invites) {
  if (!invites) return 'unknown'
  return invites.length > 0 ? 'found' : 'none'
}

export function InvitesScreen ({ onOpenForm }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { data, error: fetchError, isFetching, refetch } = useStaffInvitesQuery()
  const [acceptedInviteId, setAcceptedInviteId] = useState(null)
  const noticeName = getNoticeName(data?.invites)

  const [acceptInvite, acceptStatus] = useAsyncAction((invite) => {
    setAcceptedInviteId(invite.inviteId)
    return dispatch(acceptStaffInvite(invite))
  }, { hasInlineError: true })

  // The account may have joined or created a booth on another phone.
  const [checkAgain, checkStatus] = useAsyncAction(() => Promise.all([refetch(), dispatch(refreshUser())]))

  return (
    <AccountNotice
      icon='ticket-account'
      title={t(`account.invites.${noticeName}.title`)}
      text={t(`account.invites.${noticeName}.text`)}
      onDeleteAccount={() => onOpenForm('deleteAccount')}
    >
      <ErrorBanner error={fetchError ?? acceptStatus.error} />
      {data?.invites.map((invite) => (
        <Button
          key={invite.boothId}
          label={t('account.invites.accept', { boothName: invite.boothName })}
          variant='primary'
          size='large'
          isPending={acceptStatus.isPending && invite.inviteId === acceptedInviteId}
          onPress={() => acceptInvite(invite)}
        />
      ))}
      <Button label={t('account.invites.checkAgain')} size='large' isPending={isFetching || checkStatus.isPending} onPress={checkAgain} />
      <Button label={t('account.createOwnBooth')} variant='text' onPress={() => onOpenForm('createBooth')} />
    </AccountNotice>
  )
}
