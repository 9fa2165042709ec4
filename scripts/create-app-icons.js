// Draws the app icon, Android's adaptive icon and the splash image: a record leaving a cue slip as it would a sleeve.

import sharp from 'sharp'

import { SCHEME_COLORS } from '#shared/theme/tokens.js'

const { accent, disc, discGroove, slip, onSlip, slipOutline } = SCHEME_COLORS.dark

const SIZE = 1024
// Android shows only a central circle of an adaptive icon or a splash image, 61% of its width.
const ANDROID_SAFE_SCALE = 0.64

const DISC = 'cx="0" cy="-110"'
const SLIP_PATH = `M-270 -10H270V330${'l-45 45l-45 -45'.repeat(6)}z`
const PLAY_PATH = 'M-190 80l140 85l-140 85z'
const TITLE_PATH = 'M0 105h190v44h-190z'
const ARTIST_PATH = 'M0 181h120v44h-120z'

const COLOR_MARK = `
  <circle ${DISC} r="258" fill="${disc}" stroke="${discGroove}" stroke-width="9"/>
  ${[222, 182, 142].map((radius) => `<circle ${DISC} r="${radius}" fill="none" stroke="${discGroove}" stroke-width="9"/>`).join('')}
  <circle ${DISC} r="76" fill="${accent}"/>
  <circle ${DISC} r="15" fill="${disc}"/>
  <path d="${SLIP_PATH}" fill="${slip}"/>
  <path d="${PLAY_PATH}${TITLE_PATH}" fill="${onSlip}"/>
  <path d="${ARTIST_PATH}" fill="${slipOutline}"/>`

const MONOCHROME_MARK = `
  <mask id="mark">
    <circle ${DISC} r="262" fill="white"/>
    <circle ${DISC} r="60" fill="black"/>
    <circle ${DISC} r="15" fill="white"/>
    <path d="${SLIP_PATH}" stroke="black" stroke-width="44"/>
    <path d="${SLIP_PATH}" fill="white"/>
    <path d="${PLAY_PATH}${TITLE_PATH}${ARTIST_PATH}" fill="black"/>
  </mask>
  <circle r="${SIZE}" mask="url(#mark)"/>`

function createImage ({ mark, scale }) {
  const transform = `translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})`
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}"><g transform="${transform}">${mark}</g></svg>`))
}

await createImage({ mark: COLOR_MARK, scale: 1 }).flatten({ background: accent }).toFile('assets/icons/icon.png')
await createImage({ mark: COLOR_MARK, scale: ANDROID_SAFE_SCALE }).toFile('assets/icons/mark.png')
await createImage({ mark: MONOCHROME_MARK, scale: ANDROID_SAFE_SCALE }).toFile('assets/icons/mark-monochrome.png')
