// Inputs that create or change a booth.

import { IANAZone } from 'luxon'
import { z } from 'zod'

import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createTextSchema, languageSchema } from './fields.js'

export const BOOTH_TYPES = ['venue', 'dj']

/** firestore.rules repeats this bound. */
export const MAX_CAP_PER_GUEST = 20

const MAX_TIP_URL_LENGTH = 500

const boothNameSchema = createTextSchema(TEXT_LIMITS.boothName)

export const timeZoneSchema = z.string().max(64).refine((name) => IANAZone.isValidZone(name), 'not an IANA time zone')

export const createBoothSchema = z.object({
  name: boothNameSchema,
  type: z.enum(BOOTH_TYPES),
  language: languageSchema,
  timeZone: timeZoneSchema
})

/** Accepts six hex digits with or without "#", and parses to lowercase "#rrggbb". */
export const accentColorSchema = z.string().trim().toLowerCase().regex(/^#?[0-9a-f]{6}$/).transform((text) => `#${text.slice(-6)}`)

// Guests open this address. The pattern excludes user info, as in https://bank.example@other.example.
export const tipUrlSchema = z.string().trim().max(MAX_TIP_URL_LENGTH).regex(/^https:\/\/[^\s/\\@?#.]+(\.[^\s/\\@?#.]+)+([/?#]\S*)?$/).pipe(z.url())

export const setAccentColorSchema = z.object({ accentColor: accentColorSchema })

export const setTipUrlSchema = z.object({ tipUrl: tipUrlSchema.nullable() })
