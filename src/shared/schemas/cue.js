// Inputs that create a cue or act on one.

import { z } from 'zod'

import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createNullableTextSchema, createTextSchema, idSchema } from './fields.js'
import { guestProfileSchema } from './guest.js'

export const cueActionSchema = z.object({ cueId: idSchema })

export const guestCueActionSchema = cueActionSchema.extend({ boothId: idSchema })

const newCueSchema = cueActionSchema.extend({
  recordId: idSchema,
  trackPosition: createNullableTextSchema(TEXT_LIMITS.trackPosition).default(null)
})

export const createCueSchema = newCueSchema.extend({
  ...guestProfileSchema.shape,
  note: createNullableTextSchema(TEXT_LIMITS.note).default(null)
})

export const createOperatorCueSchema = newCueSchema.extend({ shouldPlayNow: z.boolean() })

export const passCueSchema = cueActionSchema.extend({ reply: createNullableTextSchema(TEXT_LIMITS.reply).default(null) })

export const replyToCueSchema = cueActionSchema.extend({ reply: createTextSchema(TEXT_LIMITS.reply) })

export const moveCueSchema = cueActionSchema.extend({ order: z.number() })
