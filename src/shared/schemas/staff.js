// Inputs of the staff callables. The owner's app generates inviteId, which names the seat from invite to removal.

import { z } from 'zod'

import { emailSchema, idSchema } from './fields.js'

export const inviteStaffSchema = z.object({ inviteId: idSchema, email: emailSchema })

export const acceptStaffInviteSchema = z.object({ boothId: idSchema, inviteId: idSchema })

export const removeStaffSchema = z.object({ inviteId: idSchema })
