// A sketch of the guest page with a given accent color and tip button, drawn with the first record of the crate.

import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { selectBooth } from '#booth/store/account.js'
import { selectRecords } from '#booth/store/crate.js'
import { ColorsContext, createStylesHook } from '#booth/theme/theme.js'
import { getThemeColors } from '#shared/theme/theme-colors.js'
import { SPACE } from '#shared/theme/tokens.js'

function PreviewContent ({ hasTipButton }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  const [record = { title: t('settings.preview.record'), artist: booth.name }] = useSelector(selectRecords)
  return (
    <View accessible role='img' aria-label={t('settings.preview.label')} style={styles.page}>
      <View style={styles.header}>
        <AppText variant='title' numberOfLines={1} style={styles.fill}>{booth.name}</AppText>
        {hasTipButton && <AppText variant='button' style={styles.tipButton}>{t('settings.preview.tip')}</AppText>}
      </View>
      <LivePanel>
        <LiveLabel text={t('cue.nowPlaying')} />
        <View style={styles.record}>
          <CoverWithDisc record={record} size={72} />
          <View style={styles.fill}>
            <AppText variant='headline' numberOfLines={2}>{record.title}</AppText>
            <AppText variant='secondary' numberOfLines={1}>{record.artist}</AppText>
          </View>
        </View>
      </LivePanel>
      <AppText variant='button' color='onAccent' isCentered style={styles.cueButton}>{t('settings.preview.cue')}</AppText>
    </View>
  )
}

export function GuestPagePreview ({ accentColor, hasTipButton }) {
  const colorScheme = useTheme().dark ? 'dark' : 'light'
  const colors = useMemo(() => getThemeColors({ colorScheme, accentColor }), [colorScheme, accentColor])
  return <ColorsContext value={colors}><PreviewContent hasTipButton={hasTipButton} /></ColorsContext>
}

const useStyles = createStylesHook((colors) => ({
  page: { borderWidth: 1, borderColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 56, paddingHorizontal: SPACE.lg },
  fill: { flex: 1 },
  tipButton: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderWidth: 1, borderColor: colors.outline },
  record: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  cueButton: { margin: SPACE.lg, padding: SPACE.sm, backgroundColor: colors.accent }
}))
