// The Auth emulator sends no email. It keeps the links that a verification or password-reset email would hold.

import { DEV_PROJECT_ID } from '#dev/addresses.js'

const POLL_INTERVAL_MS = 2000

/** Returns the unused links, `[{ email, requestType, oobLink }]`. */
export async function fetchAuthMail () {
  const response = await fetch(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`)
  const { oobCodes } = await response.json()
  return oobCodes
}

/** Prints each new link, so that a developer can verify an email or reset a password. */
export function startAuthMailLog () {
  const printedLinks = new Set()

  async function printNewMail () {
    for (const { email, requestType, oobLink } of await fetchAuthMail()) {
      if (!printedLinks.has(oobLink)) console.log(`Email to ${email} (${requestType}): ${oobLink}`)
      printedLinks.add(oobLink)
    }
  }

  setInterval(() => printNewMail().catch(console.error), POLL_INTERVAL_MS).unref()
}
