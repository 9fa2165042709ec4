// Who is signed in, and the ways to leave.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { PATHS } from '#booth/routes.js'
import { signOut } from '#booth/store/account-actions.js'
import { selectUser } from '#booth/store/account.js'
import { selectUnsentEditCount } from '#booth/store/edit-queue.js'
import { selectUnsettledScanCount } from '#booth/store/scans.js'

export function AccountSection () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { email, role } = useSelector(selectUser)
  const unsentEditCount = useSelector((state) => selectUnsentEditCount(state) + selectUnsettledScanCount(state))
  const [openSheetName, setOpenSheetName] = useState(null)
  const [handleSignOut] = useAsyncAction(() => dispatch(signOut()))
  const closeSheet = () => setOpenSheetName(null)

  return (
    <FramedSection title={t('settings.sections.account')} hasRows>
      <ListRow label={t('account.signOut')} detail={email} onPress={() => setOpenSheetName('signOut')} />
      <ListRow label={t('settings.otherBooth')} onPress={() => setOpenSheetName('otherBooth')} />
      <ListRow label={t(`account.delete.${role}.title`)} color='error' onPress={() => navigate(PATHS.deleteAccount)} />
      <ConfirmSheet
        isOpen={openSheetName === 'signOut'}
        title={t('settings.signOut.title')}
        text={unsentEditCount > 0 ? t('settings.signOut.unsentEdits', { count: unsentEditCount }) : t('settings.signOut.text')}
        confirmLabel={t('account.signOut')}
        isDestructive={unsentEditCount > 0}
        onConfirm={handleSignOut}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheetName === 'otherBooth'} title={t('settings.otherBooth')} onClose={closeSheet}>
        <AppText color='textMuted'>{t('account.join.oneBoothText')}</AppText>
      </Sheet>
    </FramedSection>
  )
}
