import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook, useColors } from '#booth/theme/theme.js'
import { DURATIONS_MS, SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { IconButton } from './icon-button.jsx'
import { ToastHost } from './toast.jsx'
import { useSheetPresentation } from './use-sheet-presentation.js'

const MAX_SHEET_WIDTH = 520
// react-native-modal reports the end of its own animation, a few frames before UIKit has removed the modal.
const NATIVE_DISMISS_MS = 80

/**
 * A bottom sheet. onHidden runs once it has left the screen: iOS cannot present a picker, the share sheet or another
 * sheet while this one is closing. While isPending it cannot be dismissed, so that the result of its form is seen.
 */
export function Sheet ({ isOpen, isPending = false, title, eyebrow, onClose, onHidden, children }) {
  const styles = useStyles()
  const colors = useColors()
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const { isVisible, reportHidden } = useSheetPresentation(isOpen)
  const durationMs = useReducedMotion() ? 1 : DURATIONS_MS.position

  // Screens declare several sheets. Each costs nothing until it is first opened.
  const [hasOpened, setHasOpened] = useState(false)
  if (isVisible && !hasOpened) setHasOpened(true)
  if (!hasOpened) return null

  function handleDismiss () {
    if (!isPending) onClose()
  }

  function handleModalHide () {
    setTimeout(() => {
      reportHidden()
      onHidden?.()
    }, NATIVE_DISMISS_MS)
  }

  return (
    <Modal
      isVisible={isVisible}
      useNativeDriver
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriverForBackdrop
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={durationMs}
      animationOutTiming={Math.ceil(durationMs / 2)}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      style={styles.modal}
      onBackdropPress={handleDismiss}
      onBackButtonPress={handleDismiss}
      onModalHide={handleModalHide}
    >
      <KeyboardAvoidingView
        testID='sheet'
        behavior='padding'
        style={[styles.sheet, { maxHeight: height - insets.top - SPACE.xl }]}
        onAccessibilityEscape={handleDismiss}
      >
        <ScrollView
          keyboardShouldPersistTaps='handled'
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              {Boolean(eyebrow) && <AppText variant='label' color='textMuted'>{eyebrow}</AppText>}
              <AppText variant='title' role='heading' numberOfLines={3}>{title}</AppText>
            </View>
            <IconButton
              icon='close'
              label={t('common.close')}
              color='textMuted'
              isDisabled={isPending}
              style={styles.closeButton}
              onPress={onClose}
            />
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost position='top' />}
    </Modal>
  )
}

const useStyles = createStylesHook((colors) => ({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: { width: '100%', maxWidth: MAX_SHEET_WIDTH, backgroundColor: colors.backgroundRaised, borderTopWidth: 1, borderColor: colors.outline },
  content: { gap: SPACE.md, padding: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1, gap: SPACE.sm, paddingTop: SPACE.sm },
  closeButton: { marginRight: -SPACE.md }
}))
