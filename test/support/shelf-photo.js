// Draws photos of a shelf.

import sharp from 'sharp'

const SPINE_WIDTH = 40
const SPINE_HEIGHT = 700
const MARGIN = 40
// The colors of a sleeve and of its lettering.
const SPINE_COLORS = [['#e8e0cc', '#20242c'], ['#1d3f6e', '#f2efe6'], ['#c8452c', '#fff4e0'], ['#161616', '#e9c65a'], ['#d9b23c', '#231c10'], ['#3d6b52', '#f0f0e4']]

function createSpineSvg (text, index) {
  const [sleeveColor, textColor] = SPINE_COLORS[index % SPINE_COLORS.length]
  const angle = index % 3 === 2 ? -90 : 90
  return `<g transform="translate(${MARGIN + (index + 0.5) * SPINE_WIDTH} ${MARGIN + SPINE_HEIGHT / 2}) rotate(${angle})">
    <rect x="${-SPINE_HEIGHT / 2}" y="${1 - SPINE_WIDTH / 2}" width="${SPINE_HEIGHT}" height="${SPINE_WIDTH - 2}" fill="${sleeveColor}"/>
    <text x="${-300 + index * 53 % 140}" y="7" font-family="sans-serif" font-size="21" fill="${textColor}">${text}</text>
  </g>`
}

/** Returns a sharp instance of a JPEG with a spine for each of texts. Every third spine reads upward. */
export function drawShelfPhoto (texts) {
  const [width, height] = [texts.length * SPINE_WIDTH + 2 * MARGIN, SPINE_HEIGHT + 2 * MARGIN]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="${width}" height="${height}" fill="#1c140e"/>
    <rect y="${height - MARGIN}" width="${width}" height="${MARGIN}" fill="#6b4626"/>
    ${texts.map(createSpineSvg).join('')}
  </svg>`
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 })
}
