// Renders the "just cued" card. Its content stays clear of the top and bottom, which story apps cover with controls.

import { formatCueSubtitle, getCueTitle } from '#shared/queue/cue-text.js'
import { waitForMs } from '#shared/retry/delay.js'

import { drawRecord } from './draw-record.js'
import { wrapText } from './wrap-text.js'

const CARD_WIDTH = 1080
const CARD_HEIGHT = 1920
const MARGIN = 86
const CONTENT_WIDTH = CARD_WIDTH - 2 * MARGIN
const HEADLINE_TOP = 190
const COVER_TOP = 580
const COVER_SIZE = 692
const TITLE_TOP = 1326
const FOOTER_TOP = 1700
const BOOTH_NAME_WIDTH = 700
const LOAD_TIMEOUT_MS = 5000

const TEXT_STYLES = {
  headline: { font: '143px "Departure Mono", system-ui, sans-serif', lineHeight: 168 },
  title: { font: '88px "Departure Mono", system-ui, sans-serif', lineHeight: 104 },
  details: { font: '40px "Commit Mono", system-ui, sans-serif', lineHeight: 56 },
  boothName: { font: '600 40px "Commit Mono", system-ui, sans-serif', lineHeight: 56 },
  brand: { font: '33px "Departure Mono", system-ui, sans-serif', lineHeight: 56, textAlign: 'right' }
}

/** Resolves to promise's value, or to null if it rejects or takes longer than LOAD_TIMEOUT_MS. */
function loadOptional (promise) {
  return Promise.race([promise.catch(() => null), waitForMs(LOAD_TIMEOUT_MS).then(() => null)])
}

// A host that sends no CORS header fails here. Without crossOrigin, its image would taint the canvas instead.
async function loadCoverImage (coverUrl) {
  const image = Object.assign(new Image(), { crossOrigin: 'anonymous', src: coverUrl })
  await image.decode()
  return image
}

function getPageColors () {
  const style = getComputedStyle(document.documentElement)
  const getColor = (role) => style.getPropertyValue(`--color-${role}`)
  return { accent: getColor('accent'), onAccent: getColor('on-accent'), disc: getColor('disc'), discGroove: getColor('disc-groove') }
}

/** Returns the y coordinate below the last line. */
function drawText (canvasContext, { text, style, top, maxLineCount = 1, maxWidth = CONTENT_WIDTH }) {
  const { font, lineHeight, textAlign = 'left' } = style
  Object.assign(canvasContext, { font, textAlign, textBaseline: 'middle' })
  const lines = wrapText({ text, maxLineCount, fitsLine: (line) => canvasContext.measureText(line).width <= maxWidth })
  const x = textAlign === 'left' ? MARGIN : CARD_WIDTH - MARGIN
  lines.forEach((line, lineIndex) => canvasContext.fillText(line, x, top + (lineIndex + 0.5) * lineHeight))
  return top + lines.length * lineHeight
}

function drawCard ({ canvasContext, cue, coverImage, boothName, headline }) {
  const colors = getPageColors()
  canvasContext.fillStyle = colors.accent
  canvasContext.fillRect(0, 0, CARD_WIDTH, CARD_HEIGHT)
  drawRecord({ canvasContext, record: cue, coverImage, colors, x: MARGIN, y: COVER_TOP, size: COVER_SIZE })

  canvasContext.fillStyle = colors.onAccent
  headline.split('\n').reduce((top, text) => drawText(canvasContext, { text, style: TEXT_STYLES.headline, top }), HEADLINE_TOP)
  const detailsTop = drawText(canvasContext, { text: getCueTitle(cue), style: TEXT_STYLES.title, top: TITLE_TOP, maxLineCount: 2 })
  drawText(canvasContext, { text: formatCueSubtitle(cue), style: TEXT_STYLES.details, top: detailsTop, maxLineCount: 2 })
  drawText(canvasContext, { text: boothName, style: TEXT_STYLES.boothName, top: FOOTER_TOP, maxWidth: BOOTH_NAME_WIDTH })
  drawText(canvasContext, { text: 'CUESLIP', style: TEXT_STYLES.brand, top: FOOTER_TOP })
}

/** Returns the PNG as `{ file, dataUrl }`. In-app browsers can save a long-pressed data: URL, but not a blob: URL. */
export async function createStoryCard ({ cue, boothName, headline }) {
  const [coverImage] = await Promise.all([
    cue.coverUrl && loadOptional(loadCoverImage(cue.coverUrl)),
    ...Object.values(TEXT_STYLES).map(({ font }) => loadOptional(document.fonts.load(font)))
  ])
  const canvas = Object.assign(document.createElement('canvas'), { width: CARD_WIDTH, height: CARD_HEIGHT })
  drawCard({ canvasContext: canvas.getContext('2d'), cue, coverImage, boothName, headline })

  const blob = await new Promise((resolve) => canvas.toBlob(resolve))
  return { file: new File([blob], 'just-cued.png', { type: blob.type }), dataUrl: canvas.toDataURL() }
}
