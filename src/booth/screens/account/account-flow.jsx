// Shows every account status but 'ready'. It is outside the router, so it keeps its own open form.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { DeleteAccountScreen } from '#booth/screens/settings/delete-account-screen.jsx'
import { selectAccountStatus, selectUser } from '#booth/store/account.js'

import { CreateBoothScreen } from './create-booth-screen.jsx'
import { InvitesScreen } from './invites-screen.jsx'
import { LoadingScreen } from './loading-screen.jsx'
import { DeletingScreen, RevokedScreen, SuspendedScreen } from './no-access-screens.jsx'
import { SignInScreen } from './sign-in-screen.jsx'
import { StaffSignUpScreen } from './staff-sign-up-screen.jsx'
import { VerifyEmailScreen } from './verify-email-screen.jsx'
import { WelcomeScreen } from './welcome-screen.jsx'

const MAX_WIDTH = 480

// A form closes when the account leaves its statuses. Create booth spans two, so a failure after sign-up keeps its input.
const FORMS = {
  signIn: { FormScreen: SignInScreen, statuses: ['signedOut'] },
  staffSignUp: { FormScreen: StaffSignUpScreen, statuses: ['signedOut'] },
  createBooth: { FormScreen: CreateBoothScreen, statuses: ['signedOut', 'noBooth'] },
  deleteAccount: { FormScreen: DeleteAccountScreen, statuses: ['noBooth', 'revoked', 'suspended'] }
}

function NoBoothScreen (screenProps) {
  const { isEmailVerified } = useSelector(selectUser)
  return isEmailVerified ? <InvitesScreen {...screenProps} /> : <VerifyEmailScreen {...screenProps} />
}

const SCREENS_BY_STATUS = {
  loading: LoadingScreen,
  signedOut: WelcomeScreen,
  noBooth: NoBoothScreen,
  revoked: RevokedScreen,
  suspended: SuspendedScreen,
  deleting: DeletingScreen
}

export function AccountFlow () {
  const status = useSelector(selectAccountStatus)
  const [formName, setFormName] = useState(null)
  const isFormOpen = FORMS[formName]?.statuses.includes(status)
  if (formName && !isFormOpen) setFormName(null)

  const CurrentScreen = isFormOpen ? FORMS[formName].FormScreen : SCREENS_BY_STATUS[status]
  return <View style={styles.column}><CurrentScreen onOpenForm={setFormName} onBack={() => setFormName(null)} /></View>
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH }
})
