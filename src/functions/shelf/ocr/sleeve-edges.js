// Finds the long edges in a photo: the seams between spines, and shelf boards.

import { getBoxOffset, getBoxPoint } from '#shared/images/text-box.js'

import { cropBox, getEnergyRows, openBitmap, renderBitmap } from './bitmap.js'
import { getMean, getPercentiles } from './series.js'

const SAMPLE_ROW_COUNT = 60
const EDGE_WIDTH = 4
const MIN_SEAM_ENERGY = 22 ** 2
const MIN_SEAM_ROW_SHARE = 0.6
// How far letters reach from the middle of their box, as a ratio to its thickness.
const LETTER_EXTENT_RATIO = 0.46
const BOARD_WIDTH_RATIO = 0.4
const MAX_BOARD_ENERGY_RATIO = 0.08
const THUMBNAIL_SIZE = 400
// Squeezing a photo along its spines blurs letters away, and leaves the seams.
const THUMBNAIL_SQUEEZE_RATIO = 0.1
const MIN_HORIZONTAL_ENERGY_RATIO = 3

/** Returns the energy of rows that cross the axis at even steps from `start` to `end`, centered at `across`. */
function sampleCrossRows ({ photo, axis, start, end, across, width }) {
  const box = { ...getBoxPoint(axis, (start + end) / 2, across), angle: axis.angle - Math.PI / 2, length: width, thickness: end - start }
  return getEnergyRows({ bitmap: cropBox({ photo, box, width: Math.ceil(width), height: SAMPLE_ROW_COUNT }), step: EDGE_WIDTH })
}

/** Returns whether an edge runs between two parallel boxes for most of their length. */
export function hasSeamBetween ({ photo, axis, box }) {
  const { along, across } = getBoxOffset(axis, box)
  const start = Math.min(-axis.length / 2, along - box.length / 2)
  const end = Math.max(axis.length / 2, along + box.length / 2)
  const rows = sampleCrossRows({ photo, axis, start, end, across: across / 2, width: Math.abs(across) + EDGE_WIDTH })
  // A row runs from the middle of one box to the middle of the other, so letters may cover either end of it.
  const getLetterWidth = ({ length, thickness }, position) => Math.abs(position) < length / 2 ? LETTER_EXTENT_RATIO * thickness : 0
  const seamRows = rows.filter((row, rowIndex) => {
    const position = start + (end - start) * (rowIndex + 0.5) / SAMPLE_ROW_COUNT
    const letterWidths = [getLetterWidth(axis, position), getLetterWidth(box, position - along)]
    const [leftWidth, rightWidth] = across < 0 ? letterWidths : letterWidths.reverse()
    return row.some((energy, column) => column >= leftWidth && column < row.length - rightWidth && energy > MIN_SEAM_ENERGY)
  })
  return seamRows.length >= SAMPLE_ROW_COUNT * MIN_SEAM_ROW_SHARE
}

/** Returns whether a band without the stripes of spines, a shelf board, lies between axis and box. */
export function hasBoardBetween ({ photo, axis, box }) {
  const { along } = getBoxOffset(axis, box)
  const rows = sampleCrossRows({ photo, axis, start: Math.min(0, along), end: Math.max(0, along), across: 0, width: BOARD_WIDTH_RATIO * photo.width })
  const [lowest, median] = getPercentiles(rows.map(getMean), [0, 0.5])
  return lowest < MAX_BOARD_ENERGY_RATIO * median
}

async function measureVerticalEdges (photo) {
  const scale = THUMBNAIL_SIZE / Math.max(photo.width, photo.height)
  const [width, height] = [photo.width * scale, photo.height * scale * THUMBNAIL_SQUEEZE_RATIO].map(Math.ceil)
  const bitmap = await renderBitmap(openBitmap(photo).resize(width, height, { fit: 'fill' }))
  return getMean(getEnergyRows({ bitmap, step: 1 }).map(getMean))
}

/** Spines are horizontal in a stack, and in a crate seen from above. */
export async function hasHorizontalSpines (photo) {
  const turnedPhoto = await renderBitmap(openBitmap(photo).rotate(90))
  const [horizontalEnergy, verticalEnergy] = await Promise.all([turnedPhoto, photo].map(measureVerticalEdges))
  return horizontalEnergy > MIN_HORIZONTAL_ENERGY_RATIO * verticalEnergy
}
