import { colord } from 'colord'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { getThemeColors } from '#shared/theme/theme-colors.js'

const SURFACES = ['background', 'backgroundChrome', 'backgroundRaised']
const TEXT_PAIRS = [
  ...['text', 'textMuted'].flatMap((role) => SURFACES.map((surface) => [role, surface])),
  ...['accentText', 'success', 'warning', 'error'].flatMap((role) => [[role, 'background'], [role, 'backgroundRaised']]),
  ['onAccent', 'accent'], ['onSelection', 'selection'], ['warning', 'warningBackground'], ['error', 'errorBackground'],
  ['onSlipMuted', 'slip'], ['liveText', 'liveBackgroundStart'], ['liveTextMuted', 'liveBackgroundStart']
]

const accentColorArbitrary = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`)

function getLowContrastPairs (colors) {
  return TEXT_PAIRS.filter(([textRole, surfaceRole]) => colord(colors[textRole]).contrast(colors[surfaceRole]) < 4.5)
}

describe.each(['light', 'dark'])('the %s scheme', (colorScheme) => {
  test('gives every text role 4.5:1 contrast', () => {
    expect(getLowContrastPairs(getThemeColors({ colorScheme, accentColor: null }))).toEqual([])
  })

  test('keeps that contrast with any accent color', () => {
    fc.assert(fc.property(accentColorArbitrary, (accentColor) => {
      expect(getLowContrastPairs(getThemeColors({ colorScheme, accentColor }))).toEqual([])
    }), { seed: 1, examples: [['#000000'], ['#ffffff'], ['#777777']] })
  })
})
