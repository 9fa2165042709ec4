// A stand-in for every native capability. Each has extra methods through which a test commands it.

import { createFakeBarcodeScanner } from './fakes/barcode-scanner.jsx'
import { createFakeBilling } from './fakes/billing.js'
import { createFakeCrashReporter } from './fakes/crash-reporter.js'
import { createFakeDocumentPicker } from './fakes/document-picker.js'
import { createFakeHaptics } from './fakes/haptics.js'
import { createFakeImagePicker } from './fakes/image-picker.js'
import { createFakeKeepAwake } from './fakes/keep-awake.js'
import { createFakeLiveActivity } from './fakes/live-activity.js'
import { createFakeMediaStore } from './fakes/media-store.js'
import { createFakeMicrophone } from './fakes/microphone.js'
import { createFakeNetwork } from './fakes/network.js'
import { createFakeNotifications } from './fakes/notifications.js'
import { createFakePdf } from './fakes/pdf.js'
import { createFakePrinterSocket } from './fakes/printer-socket.js'
import { createFakePush } from './fakes/push.js'
import { fakeScreenStack } from './fakes/screen-stack.jsx'
import { createFakeShare } from './fakes/share.js'
import { createFakeSystemSettings } from './fakes/system-settings.js'
import { createFakeTimePicker } from './fakes/time-picker.jsx'
import { createFakeYoutubeAuth } from './fakes/youtube-auth.js'

export function createFakeAdapters ({ firebase }) {
  return {
    barcodeScanner: createFakeBarcodeScanner(),
    billing: createFakeBilling({ firebase }),
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    keepAwake: createFakeKeepAwake(),
    liveActivity: createFakeLiveActivity(),
    mediaStore: createFakeMediaStore({ firebase }),
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    pdf: createFakePdf(),
    printerSocket: createFakePrinterSocket(),
    push: createFakePush(),
    screenStack: fakeScreenStack,
    share: createFakeShare(),
    systemSettings: createFakeSystemSettings(),
    timePicker: createFakeTimePicker(),
    youtubeAuth: createFakeYoutubeAuth()
  }
}
