import { unlockAsync } from 'expo-screen-orientation'
import { Platform } from 'react-native'
import { isTablet } from 'react-native-device-info'

/** Info.plist has separate orientations for iPad. Android's manifest has one, portrait, which this lifts on tablets. */
export async function allowTabletRotation () {
  if (Platform.OS === 'android' && isTablet()) await unlockAsync()
}
