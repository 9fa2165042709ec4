// The signed-in layout: one pane over a tab bar, or a rail, the Cue and a second pane.

import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DeviceServices } from '#booth/components/device/device-services.jsx'
import { UpgradeSheet } from '#booth/components/plan/upgrade-sheet.jsx'
import { useCrateSync } from '#booth/hooks/use-crate-sync.js'
import { PaneWidthContext, useLayout } from '#booth/hooks/use-layout.js'
import { useQueueSync } from '#booth/hooks/use-queue-sync.js'
import { useScanQueue } from '#booth/hooks/use-scan-queue.js'
import { CueScreen } from '#booth/screens/cue/cue-screen.jsx'
import { createStylesHook } from '#booth/theme/theme.js'

import { BlockedNavigationSheet } from './blocked-navigation-sheet.jsx'
import { ScreenStack } from './screen-stack.jsx'
import { StoreRouter } from './store-router.jsx'
import { RAIL_WIDTH, TabBar } from './tab-bar.jsx'

function BoothSync () {
  useCrateSync()
  useQueueSync()
  useScanQueue()
  return null
}

export function BoothShell () {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { hasTwoPanes } = useLayout()
  const contentWidth = useWindowDimensions().width - insets.left - insets.right

  return (
    <StoreRouter>
      <BoothSync />
      <DeviceServices />
      <PaneWidthContext value={hasTwoPanes ? (contentWidth - RAIL_WIDTH) / 2 : contentWidth}>
        <View style={[styles.panes, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          {hasTwoPanes && <TabBar isRail />}
          {hasTwoPanes && <View style={[styles.pane, styles.cuePane]}><CueScreen /></View>}
          <View style={styles.pane}><ScreenStack /></View>
        </View>
      </PaneWidthContext>
      <BlockedNavigationSheet />
      <UpgradeSheet />
    </StoreRouter>
  )
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  pane: { flex: 1 },
  cuePane: { borderRightWidth: 1, borderColor: colors.outline }
}))
