import { expectVisibleText } from '#test/e2e/support/booth-page.js'

import { captureBoothScreen } from './capture.js'

/** Waits for expectedText, which identifies the state, then captures it. */
export async function captureState ({ page, name, expectedText }) {
  await expectVisibleText(page, expectedText)
  await captureBoothScreen({ page, name })
}
