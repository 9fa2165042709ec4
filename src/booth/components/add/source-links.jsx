// Links to the catalogs that an album's data came from, as their terms require.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useOpenUrl } from '#booth/hooks/use-open-url.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

export function SourceLinks ({ sourceLinks = [] }) {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  if (sourceLinks.length === 0) return null
  return (
    <View style={styles.links}>
      {sourceLinks.map(({ provider, url }) => (
        <Touchable key={provider} role='link' style={styles.link} onPress={() => openUrl(url)}>
          <AppText variant='caption' color='textMuted' style={styles.label}>{t(`add.sources.${provider}`)}</AppText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, marginVertical: -SPACE.sm },
  link: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  label: { textDecorationLine: 'underline' }
})
