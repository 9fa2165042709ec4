// The platform's own navigation stack, which brings its transitions and iOS's swipe back.

import { StyleSheet } from 'react-native'
import { ScreenStack, ScreenStackItem } from 'react-native-screens'

const HIDDEN_HEADER = { hidden: true }
const ACTIVE_STATE = 2

function Stack ({ children }) {
  return <ScreenStack style={StyleSheet.absoluteFill}>{children}</ScreenStack>
}

function StackItem ({ screenId, isFocused, isDismissPrevented, onDismiss, onDismissPrevented, children }) {
  return (
    <ScreenStackItem
      screenId={screenId}
      aria-hidden={!isFocused}
      activityState={ACTIVE_STATE}
      headerConfig={HIDDEN_HEADER}
      preventNativeDismiss={isDismissPrevented}
      style={StyleSheet.absoluteFill}
      onDismissed={onDismiss}
      onNativeDismissCancelled={onDismissPrevented}
    >
      {children}
    </ScreenStackItem>
  )
}

export const screenStack = { Stack, StackItem }
