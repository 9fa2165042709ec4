// Reads the lines of a photo, with the cheapest method that works for each.

import { getAspectRatio, isVerticalBox, reverseBox } from './box-geometry.js'
import { createCjkReader } from './read-cjk-line.js'
import { estimateReversal, readLatinLine } from './read-latin-line.js'

// The cost of reading a line is its aspect ratio times the squeeze ratio. These bound the CPU time of a photo: past
// the first, short lines are left unread, since on a full shelf they are catalog numbers and label names.
const TARGET_COST = 230
const MAX_COST = 800
const LONG_LINE_PHOTO_RATIO = 0.06
const MIN_SQUEEZE_RATIO = 0.6
const MAX_SQUEEZE_RATIO = 0.9

const SURE_SCORE = 0.6
const MIN_SCORE = 0.4
const SURE_DIRECTION_MARGIN = 0.3

// In a thinner box, the strokes of a Korean or Japanese character run together.
const MIN_CJK_THICKNESS = 22
const MIN_CJK_ASPECT_RATIO = 2
const HAN_PATTERN = /\p{Script=Han}/u

function getBetterLine (first, second) {
  return second.score > first.score ? second : first
}

/** A doubtful line is read again in the other direction. */
async function readInLikelyDirection ({ photo, box, squeezeRatio }) {
  const reversalProbability = isVerticalBox(box) ? await estimateReversal({ photo, box }) : 0
  const line = await readLatinLine({ photo, box: reversalProbability > 0.5 ? reverseBox(box) : box, squeezeRatio })
  if (line.score >= SURE_SCORE || Math.abs(reversalProbability - 0.5) >= SURE_DIRECTION_MARGIN) return line
  return getBetterLine(line, await readLatinLine({ photo, box: reverseBox(line.box), squeezeRatio }))
}

async function readLine ({ photo, box, squeezeRatio, cjkReader }) {
  const line = await readInLikelyDirection({ photo, box, squeezeRatio })
  const hasHan = HAN_PATTERN.test(line.text)
  const canBeCjk = (hasHan || line.score < MIN_SCORE) && box.thickness >= MIN_CJK_THICKNESS && getAspectRatio(box) >= MIN_CJK_ASPECT_RATIO
  if (!canBeCjk) return line
  return getBetterLine(line, await cjkReader.readLine({ photo, box: line.box, languages: hasHan ? ['jpn', 'kor'] : ['kor', 'jpn'] }))
}

/** Takes boxes longest first. Returns `{ box, text, score }` for each legible one, with box in its reading direction. */
export async function readLines ({ photo, boxes }) {
  const totalAspectRatio = boxes.reduce((sum, box) => sum + getAspectRatio(box), 0)
  const squeezeRatio = Math.min(MAX_SQUEEZE_RATIO, Math.max(MIN_SQUEEZE_RATIO, TARGET_COST / totalAspectRatio))
  const cjkReader = createCjkReader()
  const lines = []
  let cost = 0
  try {
    for (const box of boxes) {
      if (cost > (box.length >= LONG_LINE_PHOTO_RATIO * photo.height ? MAX_COST : TARGET_COST)) break
      lines.push(await readLine({ photo, box, squeezeRatio, cjkReader }))
      cost += getAspectRatio(box) * squeezeRatio
    }
  } finally {
    await cjkReader.stopWorkers()
  }
  return lines.filter((line) => line.score >= MIN_SCORE)
}
