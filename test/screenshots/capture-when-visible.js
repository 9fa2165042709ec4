import { expect } from '@playwright/test'

import { captureBoothScreen } from './capture.js'

/** Asserts a state by its text, then captures it. */
export async function captureWhenVisible ({ page, name, text }) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  await captureBoothScreen({ page, name })
}
