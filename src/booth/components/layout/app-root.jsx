// Chooses between the account screens and the booth, once fonts and preferences are loaded.

import { useFonts } from 'expo-font'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { ToastHost } from '#booth/components/common/toast.jsx'
import { useAccountSync } from '#booth/hooks/use-account-sync.js'
import { useConnectionSync } from '#booth/hooks/use-connection-sync.js'
import { useLanguageSync } from '#booth/hooks/use-language-sync.js'
import { useStoredSlice } from '#booth/hooks/use-stored-slice.js'
import { AccountFlow } from '#booth/screens/account/account-flow.jsx'
import { selectAccountStatus } from '#booth/store/account.js'
import { preferencesRestored, preferencesSlice, selectPreferences } from '#booth/store/preferences.js'
import { ThemeProvider } from '#booth/theme/theme-provider.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { FONT_SOURCES } from '#booth/theme/typography.js'

import { AppErrorBoundary } from './app-error-boundary.jsx'
import { BoothShell } from './booth-shell.jsx'

function AppContent () {
  const styles = useStyles()
  const accountStatus = useSelector(selectAccountStatus)
  return (
    <View style={styles.root}>
      <AppErrorBoundary>{accountStatus === 'ready' ? <BoothShell /> : <AccountFlow />}</AppErrorBoundary>
      <ToastHost />
    </View>
  )
}

/** Renders nothing, so that its store subscriptions do not render the app again. */
function AppSync () {
  useStoredSlice({ key: 'preferences', slice: preferencesSlice, createRestoredAction: preferencesRestored })
  useAccountSync()
  useConnectionSync()
  useLanguageSync()
  return null
}

export function AppRoot () {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const arePreferencesLoaded = useSelector((state) => selectPreferences(state).isLoaded)
  const isReady = arePreferencesLoaded && (areFontsLoaded || Boolean(fontError))
  return (
    <>
      <AppSync />
      {isReady && <ThemeProvider><AppContent /></ThemeProvider>}
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background }
}))
