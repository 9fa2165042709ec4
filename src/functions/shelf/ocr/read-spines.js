// Reads the spines and covers in a photo of a shelf. Importing this module loads the OCR libraries.

import sharp from 'sharp'

import { hasRecordName, parseSpinePhrases } from '#functions/shelf/spine-text.js'
import { getBoxCorners, getBoxOffset } from '#shared/images/text-box.js'

import { openBitmap, renderBitmap } from './bitmap.js'
import { getEnclosingBox, isVerticalBox } from './box-geometry.js'
import { findLineBoxes } from './find-lines.js'
import { groupLines } from './group-lines.js'
import { readLines } from './read-lines.js'
import { hasHorizontalSpines } from './sleeve-edges.js'

const MIN_PHOTO_SIZE = 64

// Spines lean, and their text is at different heights, so x alone would misorder neighbors.
function compareLeftToRight ({ box: first }, { box: second }) {
  return isVerticalBox(first) ? getBoxOffset(first, second).across * Math.sin(first.angle) : first.x - second.x
}

async function readVerticalSpines (photo) {
  const lines = await readLines({ photo, boxes: await findLineBoxes(photo) })
  const nameLines = lines.filter((line) => parseSpinePhrases([line.text]).length > 0)
  return groupLines({ photo, lines: nameLines }).map((group) => ({
    phrases: parseSpinePhrases(group.lines.map((line) => line.text)),
    box: getEnclosingBox({ points: group.lines.flatMap((line) => getBoxCorners(line.box)), angle: group.mainLine.box.angle })
  })).filter(({ phrases }) => hasRecordName(phrases)).sort(compareLeftToRight)
}

/** Returns `{ phrases, box }` for each sleeve in a JPEG, in shelf order: its text, and the text box around it. */
export async function readSpines (bytes) {
  const photo = await renderBitmap(sharp(bytes))
  if (Math.min(photo.width, photo.height) < MIN_PHOTO_SIZE) return []
  if (!await hasHorizontalSpines(photo)) return readVerticalSpines(photo)

  const spines = await readVerticalSpines(await renderBitmap(openBitmap(photo).rotate(90)))
  return spines.reverse().map(({ phrases, box }) => ({ phrases, box: { ...box, x: box.y, y: photo.height - box.x, angle: box.angle - Math.PI / 2 } }))
}
