// Turns a line of text in any two colors into dark ink on white. Red on green has almost no contrast in plain gray.

import { getColumnMeans, getMovingAverages, getPercentiles } from './series.js'

const MARGIN_RATIO = 0.1
// Glare and shadow change slowly along a line; letters change within a few heights of it.
const SHADING_RADIUS_RATIO = 3
const CHANNELS = [0, 1, 2]
const POWER_ITERATION_COUNT = 8

/** Returns the RGB direction in which color changes most along the line, which is the one between ink and sleeve. */
function getContrastAxis ({ data, width, height }) {
  const covariance = CHANNELS.map(() => [0, 0, 0])
  const step = 3 * Math.ceil(height / 8)
  for (let index = 3 * width * Math.floor(height * 0.3); index < 3 * width * height * 0.7; index += 3) {
    for (const first of CHANNELS) {
      for (const second of CHANNELS) covariance[first][second] += (data[index + first] - data[index + step + first]) * (data[index + second] - data[index + step + second])
    }
  }
  let axis = [0.3, 0.6, 0.1]
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const product = covariance.map((row) => row[0] * axis[0] + row[1] * axis[1] + row[2] * axis[2])
    axis = product.map((value) => value / (Math.hypot(...product) || 1))
  }
  return axis
}

/** Returns a grayscale bitmap of crop, an RGB line. Its margins, which show the next spines, are white. */
export function extractInk (crop) {
  const { data, width, height } = crop
  const [red, green, blue] = getContrastAxis(crop)
  const margin = Math.floor(height * MARGIN_RATIO)
  const rows = Array.from({ length: height - 2 * margin }, (_, row) => new Float32Array(width).map((_, column) => {
    const index = 3 * ((margin + row) * width + column)
    return red * data[index] + green * data[index + 1] + blue * data[index + 2]
  }))
  const shading = getMovingAverages(getColumnMeans(rows), SHADING_RADIUS_RATIO * height)
  const levels = new Float32Array(rows.length * width).map((_, index) => rows[Math.floor(index / width)][index % width] - shading[index % width])

  // Ink covers less of the line than the sleeve does, so it is on the side to which the levels are skewed.
  const [lowest, low, median, high, highest] = getPercentiles(levels, [0.01, 0.4, 0.5, 0.6, 0.99])
  const [inkLevel, sleeveLevel] = highest - median > median - lowest ? [highest, low] : [lowest, high]
  const ink = new Uint8ClampedArray(width * height).fill(255)
  ink.set(levels.map((level) => 255 * (level - inkLevel) / (sleeveLevel - inkLevel)), margin * width)
  return { data: ink, width, height, channels: 1 }
}
