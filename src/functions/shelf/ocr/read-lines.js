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

const SURE_SCORE = 0.5
const MIN_SCORE = 0.4
const SURE_DIRECTION_MARGIN = 0.3

// In a thinner box, the strokes of a Korean or Japanese character run together.
const MIN_CJK_THICKNESS = 22
const MIN_CJK_ASPECT_RATIO = 2
const MIN_KANJI_SCORE = 0.25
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

/** Returns the languages to try for a line as PP-OCRv4 read it. That model reads kanji, and sees a few in Hangul too. */
function getCjkLanguages ({ box, text, score }) {
  if (box.thickness < MIN_CJK_THICKNESS || getAspectRatio(box) < MIN_CJK_ASPECT_RATIO) return []
  if (HAN_PATTERN.test(text)) return score >= MIN_KANJI_SCORE ? ['jpn'] : ['jpn', 'kor']
  return score < MIN_SCORE ? ['kor', 'jpn'] : []
}

async function readLine ({ photo, box, squeezeRatio, cjkReader }) {
  const line = await readInLikelyDirection({ photo, box, squeezeRatio })
  const languages = getCjkLanguages(line)
  return languages.length === 0 ? line : getBetterLine(line, await cjkReader.readLine({ photo, box: line.box, languages }))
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
