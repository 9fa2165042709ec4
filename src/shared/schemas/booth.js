// Inputs that create or change a booth.

import { IANAZone } from 'luxon'
import { z } from 'zod'

import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createTextSchema, languageSchema } from './fields.js'

export const BOOTH_TYPES = ['venue', 'dj']

export const boothNameSchema = createTextSchema(TEXT_LIMITS.boothName)

export const timeZoneSchema = z.string().max(64).refine((name) => IANAZone.isValidZone(name), 'not an IANA time zone')

export const createBoothSchema = z.object({
  name: boothNameSchema,
  type: z.enum(BOOTH_TYPES),
  language: languageSchema,
  timeZone: timeZoneSchema
})
