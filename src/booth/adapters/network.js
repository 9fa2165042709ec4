import NetInfo from '@react-native-community/netinfo'

export const network = {
  // isConnected is null until the first reading, which must not count as offline.
  subscribeToNetwork: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false))
}
