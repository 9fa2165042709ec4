import { z } from 'zod'

import { acceptStaffInviteSchema, inviteStaffSchema, removeStaffSchema } from '#shared/schemas/staff.js'

import { acceptStaffInvite, fetchStaffInvites } from './accept-staff-invite.js'
import { inviteStaff } from './invite-staff.js'
import { removeStaff } from './remove-staff.js'

export const staffFunctions = {
  callables: {
    inviteStaff: { access: 'owner', schema: inviteStaffSchema, handler: inviteStaff },
    removeStaff: { access: 'owner', schema: removeStaffSchema, handler: removeStaff },
    fetchStaffInvites: { access: 'account', schema: z.object({}), handler: fetchStaffInvites },
    acceptStaffInvite: { access: 'account', schema: acceptStaffInviteSchema, handler: acceptStaffInvite }
  }
}
