// The signed-in work that has no screen. It renders nothing, so its store subscriptions re-render nothing else.

import { useAlerts } from '#booth/hooks/use-alerts.js'
import { useLiveActivity } from '#booth/hooks/use-live-activity.js'
import { useTicketPrinting } from '#booth/hooks/use-ticket-printing.js'

export function DeviceServices () {
  useTicketPrinting()
  useLiveActivity()
  useAlerts()
  return null
}
