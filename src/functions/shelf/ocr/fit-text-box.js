// Fits a detected box to its letters. The detection model often takes in the next spine, or stops before a faint word.

import { getBoxPoint } from '#shared/images/text-box.js'

import { cropBox, getEnergyRows } from './bitmap.js'
import { getColumnMeans, getMean, getMovingAverages, getPercentiles } from './series.js'

// Sizes are in pixels of a crop in which the box is BOX_HEIGHT tall.
const BOX_HEIGHT = 24
const CROP_HEIGHT = 30
const STROKE_WIDTH = 3
const MAX_EXTENSION = 5 * BOX_HEIGHT
const MIN_ROW_ENERGY_RATIO = 0.2
const MIN_COLUMN_ENERGY_RATIO = 0.3
const MIN_SIGNAL_TO_NOISE_RATIO = 2.5
const MAX_GAP_RATIO = 1.2
const SMALL_TEXT_PHOTO_RATIO = 0.025
const MARGIN_RATIO = 0.2

/** Returns the last index from startIndex, in steps of step, whose value reaches threshold after a gap of at most maxGap. */
function findRunEnd ({ values, startIndex, step, threshold, maxGap }) {
  let endIndex = startIndex
  for (let index = startIndex; index in values && Math.abs(index - endIndex) <= maxGap; index += step) {
    if (values[index] >= threshold) endIndex = index
  }
  return endIndex
}

function findTextRows (rows) {
  const values = rows.map((row) => getMean(row.subarray(MAX_EXTENSION, STROKE_WIDTH - MAX_EXTENSION)))
  const peak = Math.max(...values.slice(CROP_HEIGHT / 3, -CROP_HEIGHT / 3))
  const noise = Math.min(...values)
  const threshold = noise + MIN_ROW_ENERGY_RATIO * (peak - noise)
  return [-1, 1].map((step) => findRunEnd({ values, startIndex: values.indexOf(peak), step, threshold, maxGap: 1 }))
}

function findTextColumns ({ textRows, maxGap }) {
  const values = getMovingAverages(getColumnMeans(textRows), STROKE_WIDTH)
  const [textEnergy] = getPercentiles(values.subarray(MAX_EXTENSION, STROKE_WIDTH - MAX_EXTENSION), [0.5])
  const [noise] = getPercentiles(values, [0.15])
  const threshold = Math.max(MIN_SIGNAL_TO_NOISE_RATIO * noise, noise + MIN_COLUMN_ENERGY_RATIO * (textEnergy - noise))
  return [
    findRunEnd({ values, startIndex: MAX_EXTENSION + BOX_HEIGHT / 4, step: -1, threshold, maxGap }),
    findRunEnd({ values, startIndex: values.length - MAX_EXTENSION - BOX_HEIGHT / 4, step: 1, threshold, maxGap })
  ]
}

export function fitTextBox ({ photo, box }) {
  const scale = box.thickness / BOX_HEIGHT
  const width = Math.ceil(box.length / scale) + 2 * MAX_EXTENSION
  const bitmap = cropBox({ photo, box: { ...box, length: width * scale, thickness: CROP_HEIGHT * scale }, width, height: CROP_HEIGHT })
  const rows = getEnergyRows({ bitmap, step: STROKE_WIDTH })
  const [top, bottom] = findTextRows(rows)
  const textHeight = bottom - top + 1
  // Large text is detected whole, and what follows it is usually artwork.
  const maxGap = box.thickness < SMALL_TEXT_PHOTO_RATIO * photo.height ? MAX_GAP_RATIO * textHeight : 0
  const [start, end] = findTextColumns({ textRows: rows.slice(top, bottom + 1), maxGap })
  const center = getBoxPoint(box, (start + end + STROKE_WIDTH + 1 - width) / 2 * scale, (top + bottom + 1 - CROP_HEIGHT) / 2 * scale)
  return { ...center, angle: box.angle, length: (Math.max(end - start, 0) + textHeight) * scale, thickness: textHeight * (1 + 2 * MARGIN_RATIO) * scale }
}
