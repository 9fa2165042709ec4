// Saves the current state of a page in every color scheme, language and width.

import { LANGUAGES } from '#shared/locales/languages.js'

const OUTPUT_DIRECTORY = 'screenshots'
const LAYOUT_DELAY_MS = 250
const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 1024: 768 }
const DEFAULT_VARIANT = { width: 390, language: 'en', colorScheme: 'dark' }

const ALL_VARIANTS = [390, 320, 1024].flatMap((width) => (
  LANGUAGES.flatMap((language) => ['dark', 'light'].map((colorScheme) => ({ width, language, colorScheme })))
))

/** Each width, language and scheme at least once. Set CUESLIP_SCREENSHOTS=sample to capture only these. */
const SAMPLE_VARIANTS = [
  DEFAULT_VARIANT,
  { width: 320, language: 'ko', colorScheme: 'light' },
  { width: 1024, language: 'ja', colorScheme: 'light' }
]

async function applyVariant ({ page, variant, setLanguage }) {
  await page.setViewportSize({ width: variant.width, height: HEIGHTS_BY_WIDTH[variant.width] })
  await page.emulateMedia({ colorScheme: variant.colorScheme })
  await setLanguage(variant.language, variant.colorScheme)
  await page.waitForTimeout(LAYOUT_DELAY_MS)
}

/** setLanguage(language) switches the page without changing its state. The page ends in English at 390 wide. */
export async function captureVariants ({ page, name, setLanguage }) {
  for (const variant of process.env.CUESLIP_SCREENSHOTS === 'sample' ? SAMPLE_VARIANTS : ALL_VARIANTS) {
    await applyVariant({ page, variant, setLanguage })
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.width}-${variant.language}-${variant.colorScheme}/${name}.png` })
  }
  await applyVariant({ page, variant: DEFAULT_VARIANT, setLanguage })
}

export function captureBoothScreen ({ page, name }) {
  // react-native-web can miss a change of the system scheme during a render, so the app's own override is set too.
  const setLanguage = (language, theme) => page.evaluate((preferences) => globalThis.cueslipPreview.setPreferences(preferences), { language, theme })
  return captureVariants({ page, name: `booth-${name}`, setLanguage })
}
