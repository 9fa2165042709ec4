// Locators and commands for a page that shows the booth preview.

import { expect } from '@playwright/test'

/** name is matched whole, unless it is a RegExp. */
export function getButton (page, name) {
  return page.getByRole('button', { name, exact: true })
}

export function expectVisibleText (page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export function setHasNetwork (page, hasNetwork) {
  return page.evaluate((value) => globalThis.cueslipPreview.adapters.network.setHasNetwork(value), hasNetwork)
}
