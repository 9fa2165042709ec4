// Steps that the account, staff and plan browser tests share.

import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { fetchAuthMail } from '#dev/functions/auth-mail.js'
import { TEST_PASSWORD } from '#dev/functions/local-clients.js'

export function createCredentials () {
  return { email: `mina-${randomUUID().slice(0, 6)}@cueslip.test`, password: TEST_PASSWORD }
}

export async function fillCredentials ({ page, email, password }) {
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
}

/** Waits for an email of requestType, 'VERIFY_EMAIL' or 'PASSWORD_RESET', and returns its link. */
export async function fetchEmailLink ({ email, requestType }) {
  const findMail = async () => (await fetchAuthMail()).find((mail) => mail.email === email && mail.requestType === requestType)
  await expect.poll(findMail).toBeDefined()
  return (await findMail()).oobLink
}

/** Sets fields of the fake Billing, such as `outcome`. */
export function commandBilling ({ page, ...fields }) {
  return page.evaluate((values) => { Object.assign(globalThis.cueslipPreview.adapters.billing, values) }, fields)
}
