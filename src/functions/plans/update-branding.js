// Writes the booth's paid settings, which the security rules deny to every client.

import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { isProBooth } from '#shared/plans/plans.js'

/** input is `{ accentColor }` or `{ tipUrl }`. */
export async function updateBranding ({ context, caller, input }) {
  if (!isProBooth(caller.booth)) {
    throw createCodedError({ code: ERROR_CODES.PRO_REQUIRED, message: `${Object.keys(input)} cannot be set on plan=${caller.booth.plan}` })
  }
  await context.firestore.doc(getBoothPath(caller.boothId)).update(input)
}
