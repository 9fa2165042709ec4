// The frame of a screen: a header, its content and an optional footer, clear of the system bars and the keyboard.

import { createContext, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '#booth/components/common/app-text.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { useHardwareBack, useScreen } from '#booth/hooks/use-screen.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

const MAX_CONTENT_WIDTH = 640
// From the caret to below the field's hint or error.
const FOCUSED_FIELD_MARGIN = 64

const FooterHeightContext = createContext(0)

/**
 * titleDetail follows the title in the muted color. actions sit at the header's right. footer stays above the
 * keyboard. onBack replaces the stack's back action, for the header's button and for Android's back.
 */
export function Screen ({ title, titleDetail, actions, footer, onBack, children }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { goBack, isRoot, hasBottomInset } = useScreen()
  const [footerHeight, setFooterHeight] = useState(0)
  const handleBack = onBack ?? goBack
  const hasBackButton = Boolean(onBack) || !isRoot
  useHardwareBack(handleBack)

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }]}>
      <View style={styles.header}>
        {hasBackButton && <IconButton icon='arrow-left' label={t('common.back')} style={styles.backButton} onPress={handleBack} />}
        <AppText variant='title' role='heading' numberOfLines={2} style={styles.fill}>
          {title}
          {Boolean(titleDetail) && <AppText variant='title' color='textMuted'>{` ${titleDetail}`}</AppText>}
        </AppText>
        {actions}
      </View>
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View style={styles.fill}>{children}</View>
        </FooterHeightContext>
        {footer && <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  )
}

/**
 * The scrolling, padded body of a screen that is not a list. header spans the full width above it. It scrolls a
 * focused field clear of the keyboard and the footer, which iOS does not do by itself.
 */
export function ScreenScroll ({ header, children }) {
  const styles = useStyles()
  const bottomOffset = useContext(FooterHeightContext) + FOCUSED_FIELD_MARGIN

  return (
    <KeyboardAwareScrollView bottomOffset={bottomOffset} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.scrollContent}>
      {header}
      <View style={styles.body}>{children}</View>
    </KeyboardAwareScrollView>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 56, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  backButton: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1, borderColor: colors.divider },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACE.lg, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACE.lg, paddingTop: SPACE.sm }
}))
