// Groups lines of text by the spine or cover that they are printed on.

import { getBoxOffset } from '#shared/images/text-box.js'

import { getDownwardBox, isVerticalBox } from './box-geometry.js'
import { hasBoardBetween, hasSeamBetween } from './sleeve-edges.js'

// Distances between the axes of two lines, as ratios to the thickness of the thicker one.
const SAME_AXIS_RATIO = 0.45
const NEARBY_AXIS_RATIO = 1.8

const SMALL_PRINT = { maxThicknessRatio: 0.9, maxLengthRatio: 0.4, minGapPhotoRatio: 0.1 }

/** Returns the distance of line from the axis of otherLine, or Infinity when they are on different sleeves. */
function getSleeveDistance ({ photo, line, otherLine }) {
  const [axis, box] = [getDownwardBox(otherLine.box), getDownwardBox(line.box)]
  const distance = Math.abs(getBoxOffset(axis, box).across) / Math.max(axis.thickness, box.thickness)
  const isNearby = distance < NEARBY_AXIS_RATIO && isVerticalBox(line.box)
  const isAligned = distance < SAME_AXIS_RATIO || (isNearby && !hasSeamBetween({ photo, axis, box }))
  return isAligned && !hasBoardBetween({ photo, axis, box }) ? distance : Infinity
}

/** A short line in smaller type, far along the spine from the main one, names the label or the catalog number. */
function isSmallPrint ({ photo, box, mainBox }) {
  const gap = Math.abs(getBoxOffset(mainBox, box).along) - (mainBox.length + box.length) / 2
  return isVerticalBox(box) && gap > SMALL_PRINT.minGapPhotoRatio * photo.height &&
    box.thickness < SMALL_PRINT.maxThicknessRatio * mainBox.thickness &&
    box.length < SMALL_PRINT.maxLengthRatio * mainBox.length
}

/** Orders lines along the sleeve, and lines that are side by side from the first row to the last. */
function sortInReadingOrder (lines) {
  const axis = isVerticalBox(lines[0].box) ? lines[0].box : getDownwardBox(lines[0].box)
  return lines.toSorted(({ box: first }, { box: second }) => {
    const { along, across } = getBoxOffset({ ...second, angle: axis.angle }, first)
    const isSideBySide = Math.abs(along) < Math.max(getDownwardBox(first).length, getDownwardBox(second).length) / 2
    if (!isSideBySide) return along
    return isVerticalBox(first) ? across : first.x - second.x
  })
}

/** Takes lines longest first. Returns `{ mainLine, lines }` for each sleeve: its longest line, and all in reading order. */
export function groupLines ({ photo, lines }) {
  const groups = []
  // Vertical lines go first, because a horizontal line that was read across two spines would join them.
  for (const line of lines.toSorted((first, second) => isVerticalBox(second.box) - isVerticalBox(first.box))) {
    const distances = groups.map((group) => Math.min(...group.map((otherLine) => getSleeveDistance({ photo, line, otherLine }))))
    const minDistance = Math.min(...distances)
    if (minDistance === Infinity) groups.push([line])
    else groups[distances.indexOf(minDistance)].push(line)
  }
  return groups.map((group) => ({
    mainLine: group[0],
    lines: sortInReadingOrder(group.filter(({ box }) => !isSmallPrint({ photo, box, mainBox: group[0].box })))
  }))
}
