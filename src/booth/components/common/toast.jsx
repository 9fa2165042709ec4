import { AccessibilityInfo, Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'

import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

const VISIBLE_MS = 4000
const VISIBLE_WITH_ACTION_MS = 8000
const TAB_BAR_CLEARANCE = 72

/** action is an optional `{ label, onPress }`. */
export function showToast ({ text, isError = false, action }) {
  AccessibilityInfo.announceForAccessibility(text)
  Toast.show({
    type: 'message',
    text1: text,
    props: { isError, action },
    // The library lifts a toast above the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : undefined,
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS
  })
}

function ToastMessage ({ text, isError, action }) {
  const styles = useStyles()

  function handleAction () {
    Toast.hide()
    action.onPress()
  }

  return (
    <View role='status' style={styles.toast}>
      {isError && <Icon name='alert-circle-outline' size={20} color='onSelection' />}
      <AppText variant='secondary' color='onSelection' style={styles.text}>{text}</AppText>
      {action && (
        <Touchable style={styles.action} onPress={handleAction}>
          <AppText variant='button' color='onSelection'>{action.label}</AppText>
        </Touchable>
      )}
    </View>
  )
}

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props }) => isVisible && <ToastMessage text={text1} {...props} />
}

/** The host mounted last shows the toasts, so a Sheet mounts its own to draw above its backdrop. */
export function ToastHost ({ position = 'bottom' }) {
  const insets = useSafeAreaInsets()
  return (
    <Toast
      type='message'
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACE.lg}
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '92%',
    maxWidth: 480,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.selection
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACE.sm }
}))
