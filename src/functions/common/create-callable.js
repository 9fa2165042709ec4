// The steps that every callable shares: size limit, authorization, validation and error conversion.

import { HttpsError, onCall } from 'firebase-functions/https'
import * as logger from 'firebase-functions/logger'
import { z } from 'zod'

import { createCodedError, ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

import { authorizeCaller } from './authorize-caller.js'

const DEFAULT_MAX_PAYLOAD_BYTES = 32_000

const STATUSES_BY_CODE = {
  [ERROR_CODES.UNAUTHENTICATED]: 'unauthenticated',
  [ERROR_CODES.PERMISSION_DENIED]: 'permission-denied',
  [ERROR_CODES.INVALID_INPUT]: 'invalid-argument',
  [ERROR_CODES.PAYLOAD_TOO_LARGE]: 'invalid-argument',
  [ERROR_CODES.RATE_LIMITED]: 'resource-exhausted'
}

function assertPayloadSize ({ data, maxPayloadBytes }) {
  const payloadBytes = Buffer.byteLength(JSON.stringify(data))
  if (payloadBytes <= maxPayloadBytes) return
  throw createCodedError({
    code: ERROR_CODES.PAYLOAD_TOO_LARGE,
    message: `payloadBytes=${payloadBytes} exceeds maxPayloadBytes=${maxPayloadBytes}`
  })
}

function parseInput ({ schema, data }) {
  const result = schema.safeParse(data)
  if (!result.success) throw createCodedError({ code: ERROR_CODES.INVALID_INPUT, message: z.prettifyError(result.error) })
  return result.data
}

/** An unexpected error is logged, and its message stays on the server. */
function convertToHttpsError (error) {
  const code = getErrorCode(error)
  if (code !== ERROR_CODES.UNKNOWN) {
    return new HttpsError(STATUSES_BY_CODE[code] ?? 'failed-precondition', error.message, error.details)
  }
  logger.error('callable failed', error)
  return new HttpsError('internal', 'internal server error', { code })
}

export function createCallable ({ context, definition, secrets }) {
  const { access, schema, handler, options, maxPayloadBytes = DEFAULT_MAX_PAYLOAD_BYTES } = definition
  return onCall({ secrets, ...options }, async (request) => {
    try {
      const data = request.data ?? {}
      assertPayloadSize({ data, maxPayloadBytes })
      const caller = await authorizeCaller({ context, auth: request.auth, access })
      return await handler({ context, caller, input: parseInput({ schema, data }) }) ?? null
    } catch (error) {
      throw convertToHttpsError(error)
    }
  })
}
