import { setAccentColorSchema, setTipUrlSchema } from '#shared/schemas/booth.js'

import { expireEntitlements } from './apply-entitlement.js'
import { updateBranding } from './update-branding.js'

export const planFunctions = {
  callables: {
    setAccentColor: { access: 'owner', schema: setAccentColorSchema, handler: updateBranding },
    setTipUrl: { access: 'owner', schema: setTipUrlSchema, handler: updateBranding }
  },
  scheduledJobs: [expireEntitlements]
}
