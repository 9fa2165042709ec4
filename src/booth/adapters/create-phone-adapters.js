// The real adapter of every native capability.

import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import { barcodeScanner } from './barcode-scanner.jsx'
import { createCrashReporter } from './crash-reporter.js'
import { documentPicker } from './document-picker.js'
import { haptics } from './haptics.js'
import { imagePicker } from './image-picker.js'
import { keepAwake } from './keep-awake.js'
import { createIosLiveActivity } from './live-activity.js'
import { createMediaStore } from './media-store.js'
import { microphone } from './microphone.js'
import { network } from './network.js'
import { notifications } from './notifications.js'
import { createOngoingNotification } from './ongoing-notification.js'
import { pdf } from './pdf.js'
import { printerSocket } from './printer-socket.js'
import { screenStack } from './screen-stack.jsx'
import { share } from './share.js'
import { systemSettings } from './system-settings.js'
import { allowTabletRotation } from './tablet-rotation.js'
import { timePicker } from './time-picker.jsx'
import { createYoutubeAuth } from './youtube-auth.js'

/** Call it once, at launch. Billing and Push have no vendor, so they are null. */
export function createPhoneAdapters ({ firebase, settings }) {
  const crashReporter = createCrashReporter({ dsn: settings.sentryDsn })
  allowTabletRotation().catch(crashReporter.captureError)

  return {
    barcodeScanner,
    billing: null,
    crashReporter,
    documentPicker,
    haptics,
    imagePicker,
    keepAwake,
    liveActivity: Platform.OS === 'ios' ? createIosLiveActivity() : createOngoingNotification(),
    mediaStore: createMediaStore({ firebase }),
    microphone,
    network,
    notifications,
    pdf,
    printerSocket,
    push: null,
    screenStack,
    share,
    storage: AsyncStorage,
    systemSettings,
    timePicker,
    youtubeAuth: createYoutubeAuth({ webClientId: settings.googleWebClientId, iosClientId: settings.googleIosClientId })
  }
}
