import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useActiveImports } from '#booth/hooks/use-imports.js'
import { PATHS } from '#booth/routes.js'
import { formatImportProgress, getImportProgress } from '#shared/imports/import-status.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

/** The progress of the newest running import, which opens it. Renders nothing when none is running. */
export function RunningImportStrip () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { data: imports = [] } = useActiveImports()
  const [runningImport] = imports.filter(getImportProgress).sort((first, second) => second.createdAt - first.createdAt)
  if (!runningImport) return null

  const progress = getImportProgress(runningImport)
  return (
    <LivePanel style={styles.panel}>
      <Touchable style={styles.strip} onPress={() => navigate(generatePath(PATHS.import, { importId: runningImport.id }))}>
        <View style={styles.label}><LiveLabel text={t(`imports.phases.${progress.phase}`)} /></View>
        <AppText variant='liveLabel' isAccessory>{formatImportProgress(progress)}</AppText>
      </Touchable>
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs
  },
  label: { flex: 1 }
})
