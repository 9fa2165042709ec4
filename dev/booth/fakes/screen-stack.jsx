// A stack without transitions. Screens below the top stay mounted and hidden.

import { StyleSheet, View } from 'react-native'

function Stack ({ children }) {
  return <View style={StyleSheet.absoluteFill}>{children}</View>
}

function StackItem ({ isFocused, children }) {
  return <View aria-hidden={!isFocused} style={[StyleSheet.absoluteFill, !isFocused && { visibility: 'hidden' }]}>{children}</View>
}

export const fakeScreenStack = { Stack, StackItem }
