// Finds text in a photo with the PP-OCRv4 detection model.

import { openBitmap, renderBitmap } from './bitmap.js'
import { getEnclosingBox } from './box-geometry.js'
import { runModel } from './models.js'

// The model's time is proportional to its input. Letters need their height more than their width, so the input for
// spines is squeezed along them.
const SPINE_INPUT = { pixelCount: 1_500_000, squeezeRatio: 0.7 }
const COVER_INPUT = { pixelCount: 1_000_000, squeezeRatio: 1 }
const SIZE_MULTIPLE = 32

const HIGH_PASS_WIDTH = 21
const DETAIL_GAIN = 2.5
const BACKGROUND_GAIN = 0.4

const MIN_PIXEL_PROBABILITY = 0.25
const MIN_REGION_PIXEL_COUNT = 40
const MIN_BOX_THICKNESS = 8
// The model marks only the core of a line. This ratio grows it back to the outline of the letters.
const UNCLIP_RATIO = 1.4

function resizePhoto ({ photo, pixelCount, squeezeRatio }) {
  const scale = Math.min(1, Math.sqrt(pixelCount / (photo.width * photo.height * squeezeRatio)))
  const getInputSize = (size) => Math.ceil(size * scale / SIZE_MULTIPLE) * SIZE_MULTIPLE
  return renderBitmap(openBitmap(photo).resize(getInputSize(photo.width), getInputSize(photo.height * squeezeRatio), { fit: 'fill' }).normalise())
}

/** Turns bitmap counterclockwise, then strengthens what changes along a spine and fades the stripes of the spines. */
function emphasizeSpineText (bitmap) {
  const zeros = Array(HIGH_PASS_WIDTH).fill(0)
  const weights = zeros.map(() => (BACKGROUND_GAIN - DETAIL_GAIN) / HIGH_PASS_WIDTH)
  weights[(HIGH_PASS_WIDTH - 1) / 2] += DETAIL_GAIN
  const kernel = { width: HIGH_PASS_WIDTH, height: 3, kernel: [...zeros, ...weights, ...zeros], scale: 1, offset: Math.round(128 * (1 - BACKGROUND_GAIN)) }
  return renderBitmap(openBitmap(bitmap).rotate(270).convolve(kernel))
}

/** Returns the pixel indexes of each connected region of text. Clears probabilities as it visits them. */
function findRegions ({ probabilities, width }) {
  const regions = []
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    if (probabilities[startIndex] < MIN_PIXEL_PROBABILITY) continue
    const region = [startIndex]
    probabilities[startIndex] = 0
    for (const index of region) {
      const column = index % width
      for (const neighborIndex of [index - width, index + width, column > 0 ? index - 1 : index, column < width - 1 ? index + 1 : index]) {
        if (probabilities[neighborIndex] >= MIN_PIXEL_PROBABILITY) {
          probabilities[neighborIndex] = 0
          region.push(neighborIndex)
        }
      }
    }
    if (region.length >= MIN_REGION_PIXEL_COUNT) regions.push(region)
  }
  return regions
}

function unclipBox (box) {
  const growth = UNCLIP_RATIO * box.length * box.thickness / (box.length + box.thickness)
  return { ...box, length: box.length + growth, thickness: box.thickness + growth }
}

/** getPhotoPoint maps a position in bitmap, as fractions of its width and height, to the photo. */
async function detectBoxes ({ bitmap, getPhotoPoint }) {
  const { width, height } = bitmap
  const { data: probabilities } = await runModel({ modelName: 'detection', bitmap })
  const getPoint = (index) => getPhotoPoint((index % width + 0.5) / width, (Math.floor(index / width) + 0.5) / height)
  return findRegions({ probabilities, width })
    .map((region) => unclipBox(getEnclosingBox({ points: region.map(getPoint) })))
    .filter((box) => box.thickness >= MIN_BOX_THICKNESS)
}

/** Returns the text boxes of photo, an RGB bitmap. It finds small, faint text along spines. */
export async function detectSpineText (photo) {
  return detectBoxes({
    bitmap: await emphasizeSpineText(await resizePhoto({ photo, ...SPINE_INPUT })),
    getPhotoPoint: (x, y) => ({ x: (1 - y) * photo.width, y: x * photo.height })
  })
}

/** Like detectSpineText, for horizontal and large text. */
export async function detectCoverText (photo) {
  return detectBoxes({
    bitmap: await resizePhoto({ photo, ...COVER_INPUT }),
    getPhotoPoint: (x, y) => ({ x: x * photo.width, y: y * photo.height })
  })
}
