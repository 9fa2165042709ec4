// Inputs of the forms that talk to Firebase Authentication.

import { z } from 'zod'

import { emailSchema } from './fields.js'

export const MIN_PASSWORD_LENGTH = 8

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) })

export const signUpSchema = z.object({ email: emailSchema, password: z.string().min(MIN_PASSWORD_LENGTH) })

export const resetPasswordSchema = signInSchema.pick({ email: true })

export const reauthenticateSchema = signInSchema.pick({ password: true })
