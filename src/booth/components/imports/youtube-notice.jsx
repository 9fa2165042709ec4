// The notice and links that YouTube's terms require.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { useOpenUrl } from '#booth/hooks/use-open-url.js'

const POLICY_URLS = { youtubeTerms: 'https://www.youtube.com/t/terms', googlePrivacy: 'https://policies.google.com/privacy' }

export function YoutubeNotice () {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  return (
    <View style={styles.notice}>
      <AppText variant='caption' color='textMuted'>{t('imports.playlist.youtubeNotice')}</AppText>
      {Object.entries(POLICY_URLS).map(([name, url]) => (
        <Button key={name} role='link' label={t(`imports.playlist.${name}`)} icon='open-in-new' variant='text' onPress={() => openUrl(url)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start' }
})
