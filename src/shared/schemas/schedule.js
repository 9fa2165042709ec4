// Inputs that open and close the cue window.

import { z } from 'zod'

import { timeZoneSchema } from './booth.js'
import { idSchema } from './fields.js'

const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute })

export const scheduleSchema = z
  .object({ start: clockTimeSchema, end: clockTimeSchema, tz: timeZoneSchema })
  .refine(({ start, end }) => start !== end, { path: ['end'], message: 'end must differ from start' })

export const setScheduleSchema = z.object({ schedule: scheduleSchema.nullable() })

export const setWindowStateSchema = z.object({ windowState: z.enum(['open', 'closed']) })

export const endSessionSchema = z.object({ sessionId: idSchema })
