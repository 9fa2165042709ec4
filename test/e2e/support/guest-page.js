// Steps that a guest takes on the guest page.

import { expect } from '@playwright/test'

import { fetchBoothCollection } from '#test/support/backend.js'

import { getGuestPageUrl } from './pages.js'

export const GUEST_NICKNAME = 'night owl'

export async function openGuestPage ({ guestPage, booth, path = '' }) {
  await guestPage.goto(getGuestPageUrl(booth) + path)
}

export async function openGuestTab ({ guestPage, name }) {
  const tab = guestPage.getByRole('navigation').getByRole('link', { name })
  await tab.click()
  await expect(tab).toHaveAttribute('aria-current', 'page')
}

export function getRecordTiles (guestPage) {
  return guestPage.getByRole('list', { name: 'Records' }).getByRole('link')
}

export function getCueButton (guestPage) {
  return guestPage.getByRole('button', { name: /^Cue “/ })
}

export function getNoteField (guestPage) {
  return guestPage.getByRole('textbox', { name: 'Note for the booth' })
}

export function getCueSlip ({ guestPage, title }) {
  return guestPage.getByRole('article', { name: `Your cue · ${title}`, exact: true })
}

export async function openRecord ({ guestPage, title }) {
  await openGuestTab({ guestPage, name: 'Crate' })
  await getRecordTiles(guestPage).getByText(title, { exact: true }).click()
  await expect(guestPage.getByRole('heading', { level: 1, name: title })).toBeVisible()
}

export async function submitNickname (guestPage) {
  await guestPage.getByRole('textbox', { name: 'Nickname' }).fill(GUEST_NICKNAME)
  await guestPage.getByRole('button', { name: 'Continue' }).click()
}

/** Cues the record named title from any tab, and waits for its slip. hasNickname is true after the guest's first cue. */
export async function cueFromGuestPage ({ guestPage, title, trackTitle, note, hasNickname = false }) {
  await openRecord({ guestPage, title })
  if (trackTitle) await guestPage.getByRole('radio', { name: trackTitle }).check()
  if (note) await getNoteField(guestPage).fill(note)
  await getCueButton(guestPage).click()
  if (!hasNickname) await submitNickname(guestPage)
  await expect(getCueSlip({ guestPage, title })).toBeVisible()
}

export async function fetchCueByTitle ({ booth, title }) {
  const cues = await fetchBoothCollection(booth.boothId, 'cues')
  return cues.find((cue) => cue.title === title)
}

/** Call before the page opens. Returns a function that fetches how many chimes have sounded since the page loaded. */
export async function spyOnChimes (guestPage) {
  await guestPage.addInitScript(() => {
    const startOscillator = OscillatorNode.prototype.start
    globalThis.audibleFrequencies = []
    OscillatorNode.prototype.start = function (startSec) {
      if (this.context.state === 'running') globalThis.audibleFrequencies.push(this.frequency.value)
      startOscillator.call(this, startSec)
    }
  })
  return async () => {
    const frequencies = await guestPage.evaluate(() => globalThis.audibleFrequencies)
    return frequencies.filter((frequency) => frequency === frequencies[0]).length
  }
}

/** Answers the page's anonymous sign-up as Firebase does once an IP address has used its hourly quota. */
export async function exhaustSignUpQuota (guestPage) {
  await guestPage.route('**/accounts:signUp*', (route) => route.fulfill({
    status: 400, headers: { 'access-control-allow-origin': '*' }, json: { error: { code: 400, message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } }
  }))
}

/** Call before the page opens. Makes web storage throw, as it does when a browser blocks all cookies. */
export async function blockStorage (guestPage) {
  await guestPage.addInitScript(() => {
    for (const storageName of ['localStorage', 'sessionStorage']) {
      Object.defineProperty(window, storageName, { get () { throw new DOMException(`access to ${storageName} is denied`, 'SecurityError') } })
    }
  })
}
