// The signed-in account, with sign-out and deletion.

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheets } from '#booth/components/common/use-sheets.js'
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
  const { openSheet, getSheetProps } = useSheets()
  const [handleSignOut] = useAsyncAction(() => dispatch(signOut()))

  return (
    <FramedSection title={t('settings.sections.account')} hasRows>
      <ListRow label={t('account.signOut')} detail={email} onPress={() => openSheet('signOut')} />
      <ListRow label={t('settings.otherBooth')} onPress={() => openSheet('otherBooth')} />
      <ListRow label={t(`account.delete.${role}.title`)} color='error' onPress={() => navigate(PATHS.deleteAccount)} />
      <ConfirmSheet
        title={t('settings.signOut.title')}
        text={unsentEditCount > 0 ? t('settings.signOut.unsentEdits', { count: unsentEditCount }) : t('settings.signOut.text')}
        confirmLabel={t('account.signOut')}
        isDestructive={unsentEditCount > 0}
        onConfirm={handleSignOut}
        {...getSheetProps('signOut')}
      />
      <Sheet title={t('settings.otherBooth')} {...getSheetProps('otherBooth')}>
        <AppText color='textMuted'>{t('account.join.oneBoothText')}</AppText>
      </Sheet>
    </FramedSection>
  )
}
