// The active staff and open invites, each with its actions.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { MenuSheet } from '#booth/components/common/menu-sheet.jsx'
import { Spinner } from '#booth/components/common/spinner.jsx'
import { useSheets } from '#booth/components/common/use-sheets.js'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { MAX_STAFF_COUNT } from '#shared/plans/plans.js'

const ICONS_BY_STATUS = { active: 'account-check-outline', invited: 'email-outline', suspended: 'pause' }

export function SeatList ({ seats, isSuspended, onShareInvite }) {
  const { t } = useTranslation()
  const { backend } = useServices()
  const [selectedSeat, setSelectedSeat] = useState(seats[0])
  const { openSheet, getSheetProps } = useSheets()
  const [removeSeat, { isPending }] = useAsyncAction(() => backend.callFunction('removeStaff', { inviteId: selectedSeat.inviteId }))

  function openSeat (seat) {
    setSelectedSeat(seat)
    openSheet(seat.status === 'invited' ? 'invite' : 'remove')
  }

  return (
    <FramedSection title={t('staff.seats', { usedCount: seats.length, maxCount: MAX_STAFF_COUNT })} hasRows>
      {seats.map((seat) => {
        const status = isSuspended ? 'suspended' : seat.status
        const isRemoving = isPending && seat.inviteId === selectedSeat.inviteId
        return (
          <ListRow
            key={seat.inviteId}
            icon={ICONS_BY_STATUS[status]}
            label={seat.invitedEmail}
            detail={t(`staff.statuses.${status}`)}
            trailing={isRemoving ? <Spinner /> : <Icon name='dots-horizontal' size={20} color='textMuted' />}
            isDisabled={isPending}
            onPress={() => openSeat(seat)}
          />
        )
      })}
      <MenuSheet
        eyebrow={selectedSeat.invitedEmail}
        title={t('staff.openInvite')}
        items={[
          !isSuspended && { label: t('staff.shareInvite'), icon: 'share-variant-outline', onPress: () => onShareInvite(selectedSeat.invitedEmail) },
          { label: t('staff.cancelInvite'), icon: 'close', color: 'error', onPress: removeSeat }
        ]}
        {...getSheetProps('invite')}
      />
      <ConfirmSheet
        title={t('staff.remove.title')}
        text={t('staff.remove.text', { email: selectedSeat.invitedEmail })}
        confirmLabel={t('staff.remove.confirm')}
        isDestructive
        onConfirm={removeSeat}
        {...getSheetProps('remove')}
      />
    </FramedSection>
  )
}
