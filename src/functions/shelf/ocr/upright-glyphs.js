// Korean and Japanese spines often stack upright characters, which lie on their sides once the line is horizontal.

import { getMean, getPercentiles } from './series.js'

// Ratios to the height of the line's bitmap, of which the characters fill about two thirds.
const PITCH_RATIOS = [0.58, 0.61, 0.64, 0.67, 0.7, 0.73, 0.76, 0.79, 0.82, 0.86, 0.9, 0.95, 1]
const PITCH_TOLERANCE = 1
const CUT_COST_RATIO = 0.15

function getColumnInk ({ data, width, height }) {
  const amounts = Array.from({ length: width }, (_, column) => getMean(Array.from({ length: height }, (_, row) => (1 - data[row * width + column] / 255) ** 2)))
  const [noise] = getPercentiles(amounts, [0.1])
  return amounts.map((amount) => Math.max(amount - noise, 0))
}

/** Lays cells of about pitch along the line, so that the least ink is cut by their edges or left outside them. */
function layOutCells ({ columnInk, pitch }) {
  const getCutCost = (column) => (columnInk[column] ?? 0) * pitch * CUT_COST_RATIO
  const layouts = [{ cost: 0, cells: [] }]
  for (let end = 1; end <= columnInk.length; end++) {
    layouts[end] = { ...layouts[end - 1], cost: layouts[end - 1].cost + columnInk[end - 1] }
    for (let start = Math.max(end - pitch - PITCH_TOLERANCE, 0); start <= end - pitch + PITCH_TOLERANCE; start++) {
      const cost = layouts[start].cost + getCutCost(start) + getCutCost(end)
      if (cost < layouts[end].cost) layouts[end] = { cost, cells: [...layouts[start].cells, { start, end }] }
    }
  }
  return layouts.at(-1)
}

/** Returns ink, a grayscale line, with each character turned clockwise where it stands. */
export function turnGlyphsUpright (ink) {
  const { width, height } = ink
  const columnInk = getColumnInk(ink)
  const layouts = PITCH_RATIOS.map((ratio) => layOutCells({ columnInk, pitch: Math.round(ratio * height) }))
  const { cells } = layouts.reduce((best, layout) => layout.cost < best.cost ? layout : best)

  const data = new Uint8ClampedArray(width * height).fill(255)
  for (const { start, end } of cells) {
    const size = Math.min(end - start, height)
    const top = Math.floor((height - size) / 2)
    for (let row = 0; row < size; row++) {
      for (let column = 0; column < size; column++) data[(top + row) * width + start + column] = ink.data[(top + size - 1 - column) * width + start + row]
    }
  }
  return { ...ink, data }
}
