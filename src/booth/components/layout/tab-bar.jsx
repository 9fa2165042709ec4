// The tabs, as a bottom bar or as a tablet's rail.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { TABS } from '#booth/routes.js'
import { selectIsOwner } from '#booth/store/account.js'
import { selectTabPath } from '#booth/store/navigation.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

export const RAIL_WIDTH = 84

// Five labels share the width of the screen, so they scale less than other text.
const MAX_LABEL_SCALE = 1.15

export function TabBar ({ isRail = false }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const navigate = useNavigate()
  const insets = useSafeAreaInsets()
  const isOwner = useSelector(selectIsOwner)
  const tabPath = useSelector(selectTabPath)

  return (
    <View role='tablist' style={isRail ? [styles.rail, { paddingTop: insets.top }] : [styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.filter((tab) => isOwner || tab.isOpenToStaff).map((tab) => {
        const isSelected = tab.path === tabPath
        const color = isSelected ? 'text' : 'textMuted'
        return (
          <Touchable
            key={tab.name}
            role='tab'
            aria-selected={isSelected}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
            onPress={() => navigate(tab.path)}
          >
            <Icon name={tab.icon} color={color} />
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(`common.tabs.${tab.name}`)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.backgroundChrome, borderTopWidth: 1, borderColor: colors.outline },
  rail: { width: RAIL_WIDTH, backgroundColor: colors.backgroundChrome, borderRightWidth: 1, borderColor: colors.outline },
  tab: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  barTab: { flex: 1, minHeight: 60 },
  railTab: { minHeight: 72 }
}))
