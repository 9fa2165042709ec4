import { markThreadReadSchema, sendBoothMessageSchema, sendGuestMessageSchema, setGuestMutedSchema } from '#shared/schemas/guest.js'

import { sendBoothMessage, sendGuestMessage } from './send-message.js'
import { markThreadRead, setGuestMuted } from './update-guest.js'

export const guestFunctions = {
  callables: {
    sendGuestMessage: { access: 'guest', schema: sendGuestMessageSchema, handler: sendGuestMessage },
    sendBoothMessage: { access: 'member', schema: sendBoothMessageSchema, handler: sendBoothMessage },
    markThreadRead: { access: 'member', schema: markThreadReadSchema, handler: markThreadRead },
    setGuestMuted: { access: 'owner', schema: setGuestMutedSchema, handler: setGuestMuted }
  }
}
