// A full-screen message for a signed-in account that has no booth to show, above the sign-out and delete links.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { CueSlip, SlipDivider } from '#booth/components/common/cue-slip.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { signOut } from '#booth/store/account-actions.js'
import { selectUser } from '#booth/store/account.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AccountPage } from './account-page.jsx'

function AccountLinks ({ onDeleteAccount }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [handleSignOut] = useAsyncAction(() => dispatch(signOut()))
  return (
    <ButtonRow style={styles.spread}>
      <Button label={t('account.signOut')} variant='text' onPress={handleSignOut} />
      {onDeleteAccount && <Button label={t('account.delete.staff.title')} variant='text' onPress={onDeleteAccount} />}
    </ButtonRow>
  )
}

/** children are the actions under the message. */
export function AccountNotice ({ icon, title, text, onDeleteAccount, children }) {
  const user = useSelector(selectUser)
  return (
    <AccountPage footer={user && <AccountLinks onDeleteAccount={onDeleteAccount} />}>
      <View style={styles.content}>
        <CueSlip>
          <View style={[styles.slipHeader, styles.spread]}>
            <AppText variant='secondary' color='textMuted' style={styles.email}>{user?.email}</AppText>
            <Icon name={icon} />
          </View>
          <AppText variant='title' role='heading'>{title}</AppText>
          <SlipDivider />
          <AppText>{text}</AppText>
        </CueSlip>
        {children}
      </View>
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
  slipHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  spread: { justifyContent: 'space-between' },
  email: { flex: 1, minWidth: 0 }
})
