import { Linking } from 'react-native'

import { useAsyncAction } from './use-async-action.js'

/** Returns openUrl(url), which opens another app and reports a failure as a toast. */
export function useOpenUrl () {
  const [openUrl] = useAsyncAction((url) => Linking.openURL(url))
  return openUrl
}
