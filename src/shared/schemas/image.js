// Inputs of the image callables.

import { z } from 'zod'

import { MAX_IMAGE_SIZES } from '#shared/images/image-limits.js'

import { idSchema } from './fields.js'

export const uploadImageSchema = z.object({ imageId: idSchema, purpose: z.enum(Object.keys(MAX_IMAGE_SIZES)), base64: z.string() })

export const imageUrlSchema = z.object({ url: z.string().max(300) })
