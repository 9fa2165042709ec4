// Turns the detected text boxes of a photo into one box for each line.

import { getBoxCorners, getBoxOffset } from '#shared/images/text-box.js'

import { getEnclosingBox, isVerticalBox } from './box-geometry.js'
import { detectCoverText, detectSpineText } from './detect-text.js'
import { fitTextBox } from './fit-text-box.js'

const MAX_BOX_COUNT = 200
// A photo with this many lines along spines has no room for covers, so the second detection is skipped.
const FULL_SHELF_BOX_COUNT = 50
const MAX_WORD_GAP_PHOTO_RATIO = 0.05
// Ratios to the thickness of the thinner box.
const MAX_WORD_GAP_RATIO = 6
const MAX_THICKNESS_RATIO = 1.35
const MAX_MISALIGNMENT_RATIO = 0.35

function sortLongestFirst (boxes) {
  return boxes.toSorted((first, second) => second.length - first.length)
}

function isSameLine ({ photo, line, box }) {
  const { along, across } = getBoxOffset(line, box)
  const thickness = Math.min(line.thickness, box.thickness)
  const gap = Math.abs(along) - (line.length + box.length) / 2
  const maxGap = Math.min(MAX_WORD_GAP_RATIO * thickness, MAX_WORD_GAP_PHOTO_RATIO * photo.height)
  return isVerticalBox(line) && isVerticalBox(box) && gap < maxGap &&
    Math.max(line.thickness, box.thickness) < MAX_THICKNESS_RATIO * thickness &&
    Math.abs(across) < MAX_MISALIGNMENT_RATIO * thickness
}

function isCenterInside (line, box) {
  const { along, across } = getBoxOffset(line, box)
  return Math.abs(along) < line.length / 2 && Math.abs(across) < line.thickness / 2
}

// Boxes that cross are both read, since only the reading shows which direction is right.
function isDuplicate (line, box) {
  return isVerticalBox(line) === isVerticalBox(box) && (isCenterInside(line, box) || isCenterInside(box, line))
}

function joinBoxes (line, box) {
  return { ...getEnclosingBox({ points: [line, box].flatMap(getBoxCorners) }), thickness: Math.max(line.thickness, box.thickness) }
}

/** Returns the boxes of both detections, each detection's own direction of text first. */
async function detectBoxes (photo) {
  const spineBoxes = sortLongestFirst(await detectSpineText(photo))
  const coverBoxes = spineBoxes.filter(isVerticalBox).length < FULL_SHELF_BOX_COUNT ? sortLongestFirst(await detectCoverText(photo)) : []
  const preferredBoxes = [...spineBoxes.filter(isVerticalBox), ...coverBoxes.filter((box) => !isVerticalBox(box))]
  return [...new Set([...preferredBoxes, ...coverBoxes])].slice(0, MAX_BOX_COUNT)
}

/** Returns the boxes longest first. Detection ends a box at a wide space, as between artist and title; this joins them. */
export async function findLineBoxes (photo) {
  const lines = []
  for (const detectedBox of await detectBoxes(photo)) {
    const box = isVerticalBox(detectedBox) ? fitTextBox({ photo, box: detectedBox }) : detectedBox
    const lineIndex = lines.findIndex((line) => isSameLine({ photo, line, box }))
    if (lineIndex !== -1) lines[lineIndex] = joinBoxes(lines[lineIndex], box)
    else if (!lines.some((line) => isDuplicate(line, box))) lines.push(box)
  }
  return sortLongestFirst(lines)
}
