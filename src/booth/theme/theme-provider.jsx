// Picks the color scheme and the booth's accent, and applies them to the app's own components and to Paper's.

import { useEffect, useMemo } from 'react'
import { Appearance, StatusBar, useColorScheme } from 'react-native'
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { selectBooth } from '#booth/store/account.js'
import { selectPreferences } from '#booth/store/preferences.js'
import { getActiveBranding } from '#shared/plans/plans.js'
import { getThemeColors } from '#shared/theme/theme-colors.js'

import { ColorsContext } from './theme.js'

function selectAccentColor (state) {
  const booth = selectBooth(state)
  return booth && getActiveBranding(booth).accentColor
}

function createPaperTheme ({ colorScheme, colors }) {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme
  return { ...baseTheme, roundness: 0, colors: { ...baseTheme.colors, primary: colors.accent, onSurface: colors.text } }
}

export function ThemeProvider ({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const { theme } = useSelector(selectPreferences)
  const accentColor = useSelector(selectAccentColor)

  const colorScheme = theme === 'system' ? systemScheme : theme
  const colors = useMemo(() => getThemeColors({ colorScheme, accentColor }), [colorScheme, accentColor])
  const paperTheme = useMemo(() => createPaperTheme({ colorScheme, colors }), [colorScheme, colors])

  // The keyboard, time pickers and share sheet follow the override too, on a platform that can set one.
  useEffect(() => {
    Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme)
  }, [theme])

  return (
    <ColorsContext value={colors}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </PaperThemeProvider>
    </ColorsContext>
  )
}
