// The bundled fonts and the text variants. expo-font registers each file under its key on both platforms.

import commitMonoRegular from '#assets/fonts/CommitMono-Regular.otf'
import commitMonoSemiBold from '#assets/fonts/CommitMono-SemiBold.otf'
import departureMono from '#assets/fonts/DepartureMono-Regular.otf'
import { FONT_SIZES } from '#shared/theme/tokens.js'

export const FONT_SOURCES = {
  'CommitMono-Regular': commitMonoRegular,
  'CommitMono-SemiBold': commitMonoSemiBold,
  'DepartureMono-Regular': departureMono
}

const REGULAR = { fontFamily: 'CommitMono-Regular' }
// The weight applies to the system font that draws Korean and Japanese.
const SEMIBOLD = { fontFamily: 'CommitMono-SemiBold', fontWeight: '600' }
const DISPLAY = { fontFamily: 'DepartureMono-Regular' }
const UPPERCASE = { textTransform: 'uppercase', letterSpacing: 0.8 }

export const TEXT_VARIANTS = {
  body: { ...REGULAR, fontSize: FONT_SIZES.body, lineHeight: 22 },
  bodyStrong: { ...SEMIBOLD, fontSize: FONT_SIZES.body, lineHeight: 21 },
  secondary: { ...REGULAR, fontSize: FONT_SIZES.secondary, lineHeight: 18 },
  secondaryStrong: { ...SEMIBOLD, fontSize: FONT_SIZES.secondary, lineHeight: 18 },
  caption: { ...REGULAR, fontSize: FONT_SIZES.label, lineHeight: 16 },
  captionStrong: { ...SEMIBOLD, fontSize: FONT_SIZES.label, lineHeight: 16 },
  label: { ...REGULAR, ...UPPERCASE, fontSize: FONT_SIZES.label, lineHeight: 16 },
  liveLabel: { ...DISPLAY, ...UPPERCASE, fontSize: FONT_SIZES.label, lineHeight: 16, letterSpacing: 1 },
  button: { ...SEMIBOLD, ...UPPERCASE, fontSize: FONT_SIZES.secondary, lineHeight: 18, letterSpacing: 0.5 },
  title: { ...DISPLAY, textTransform: 'uppercase', fontSize: FONT_SIZES.title, lineHeight: 28 },
  headline: { ...DISPLAY, fontSize: FONT_SIZES.title, lineHeight: 28 },
  numeral: { ...DISPLAY, fontSize: FONT_SIZES.numeral, lineHeight: 40 },
  hero: { ...DISPLAY, fontSize: FONT_SIZES.hero, lineHeight: 66 }
}
