// The first screen of a signed-out phone.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { BrandSlip } from '#booth/components/account/brand-slip.jsx'
import { LanguageSwitch } from '#booth/components/account/language-switch.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ScreenScroll } from '#booth/components/layout/screen.jsx'
import { SPACE } from '#shared/theme/tokens.js'

export function WelcomeScreen ({ onOpenForm }) {
  const { t } = useTranslation()
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScroll>
        <View style={styles.languages}><LanguageSwitch isLabelHidden /></View>
        <View style={styles.artwork}><BrandSlip /></View>
        <View style={styles.actions}>
          <Button label={t('account.welcome.createBooth')} variant='primary' size='large' onPress={() => onOpenForm('createBooth')} />
          <Button label={t('account.signIn')} size='large' onPress={() => onOpenForm('signIn')} />
          <Button label={t('account.welcome.joinAsStaff')} variant='text' onPress={() => onOpenForm('staffSignUp')} />
        </View>
      </ScreenScroll>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  languages: { alignItems: 'flex-end', paddingTop: SPACE.sm },
  artwork: { flexGrow: 1, justifyContent: 'center' },
  actions: { gap: SPACE.sm }
})
