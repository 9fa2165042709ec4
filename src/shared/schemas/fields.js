// Field schemas that forms and callables share.

import { z } from 'zod'

import { LANGUAGES } from '#shared/locales/languages.js'
import { isWithinTextLimit, normalizeUserText } from '#shared/text/user-text.js'

/** A document id. The pattern excludes "/" and Firestore's reserved __name__ form, so an id is one path segment. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/)

export const languageSchema = z.enum(LANGUAGES)

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email())

/** Normalized text of at most maxLength graphemes, which may be empty. */
function createLimitedTextSchema (maxLength) {
  return z.string().overwrite(normalizeUserText).superRefine((text, refinement) => {
    if (isWithinTextLimit({ text, maxLength })) return
    refinement.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength, message: `text exceeds maxLength=${maxLength}` })
  })
}

export function createTextSchema (maxLength) {
  return createLimitedTextSchema(maxLength).min(1)
}

/** Like createTextSchema, but null and blank text parse to null. */
export function createNullableTextSchema (maxLength) {
  return createLimitedTextSchema(maxLength).nullable().transform((text) => text || null)
}
