// Inputs about a guest: their profile, their message thread and muting.

import { z } from 'zod'

import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createTextSchema, idSchema, languageSchema } from './fields.js'

/** Sent with every cue and message, since the first of them creates the guest's document. */
export const guestProfileSchema = z.object({
  boothId: idSchema,
  nickname: createTextSchema(TEXT_LIMITS.nickname),
  language: languageSchema.nullable().default(null)
})

const messageSchema = z.object({ messageId: idSchema, text: createTextSchema(TEXT_LIMITS.message) })

export const sendGuestMessageSchema = messageSchema.extend(guestProfileSchema.shape)

export const sendBoothMessageSchema = messageSchema.extend({ guestId: idSchema })

export const markThreadReadSchema = z.object({ guestId: idSchema })

export const setGuestMutedSchema = z.object({ guestId: idSchema, isMuted: z.boolean(), shouldPassCues: z.boolean().default(false) })
