import * as Sentry from '@sentry/react-native'

import { scrubEvent } from '#booth/device/scrub-event.js'

/** Without a dsn, Sentry is never started and errors go only to the device's log. */
export function createCrashReporter ({ dsn }) {
  if (!dsn) return { captureError: (error) => console.error(error) }

  // Native crashes do not pass through beforeSend, so breadcrumbs, which hold URLs and console output, are off.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent })
  return { captureError: (error) => { Sentry.captureException(error) } }
}
