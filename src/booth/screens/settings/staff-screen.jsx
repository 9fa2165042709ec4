// A venue's staff seats. A DJ booth is told why it has none.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { ProFooter } from '#booth/components/plan/pro-footer.jsx'
import { InviteSheet } from '#booth/components/staff/invite-sheet.jsx'
import { SeatList } from '#booth/components/staff/seat-list.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { useStaffSeats } from '#booth/hooks/use-staff-seats.js'
import { selectBooth } from '#booth/store/account.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { isProBooth, MAX_STAFF_COUNT } from '#shared/plans/plans.js'

function StaffFooter ({ booth, seatCount, onInvite }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const isFull = seatCount >= MAX_STAFF_COUNT
  if (!isProBooth(booth)) return <ProFooter reason='staff' isSuspended={seatCount > 0} />
  return (
    <>
      {isFull && <AppText variant='secondary' color='textMuted' isCentered>{t('errors.STAFF_LIMIT_REACHED')}</AppText>}
      <Button label={t('staff.invite')} icon='plus' variant='primary' size='large' isDisabled={isFull || !isOnline} onPress={onInvite} />
    </>
  )
}

function VenueStaffScreen ({ booth }) {
  const { t } = useTranslation()
  const { share } = useServices().adapters
  const isOnline = useSelector(selectIsOnline)
  const { seats, error } = useStaffSeats()
  const [isInviteOpen, setIsInviteOpen] = useState(false)
  const [shareInvite] = useAsyncAction((email) => share.shareText({ text: t('staff.inviteMessage', { boothName: booth.name, email }) }))
  const introText = t('staff.text', { maxCount: MAX_STAFF_COUNT })

  return (
    <Screen title={t('staff.title')} footer={seats && <StaffFooter booth={booth} seatCount={seats.length} onInvite={() => setIsInviteOpen(true)} />}>
      {seats && !isOnline && <Banner icon='wifi-off' text={t('settings.offline')} />}
      <ScreenScroll header={!seats && <LoadingState error={error} rowCount={3} />}>
        {seats?.length === 0 && <EmptyState icon='account-multiple-outline' title={t('staff.emptyTitle')} text={introText} />}
        {seats?.length > 0 && <AppText color='textMuted'>{introText}</AppText>}
        {seats?.length > 0 && <SeatList seats={seats} isSuspended={!isProBooth(booth)} onShareInvite={shareInvite} />}
      </ScreenScroll>
      <InviteSheet isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} onInvited={shareInvite} />
    </Screen>
  )
}

export function StaffScreen () {
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  if (booth.type === 'venue') return <VenueStaffScreen booth={booth} />
  return (
    <Screen title={t('staff.title')}>
      <ScreenScroll><EmptyState icon='headphones' title={t('staff.dj.title')} text={t('staff.dj.text')} /></ScreenScroll>
    </Screen>
  )
}
