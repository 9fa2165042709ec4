// Builds and turns text boxes.

import { getBoxOffset, getBoxPoint } from '#shared/images/text-box.js'

import { getMean } from './series.js'

/** Returns the angle of the principal axis of points, directed rightward or downward. */
function getPrincipalAngle (points) {
  const [meanX, meanY] = [getMean(points.map(({ x }) => x)), getMean(points.map(({ y }) => y))]
  const covariance = getMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)))
  const angle = Math.atan2(2 * covariance, getMean(points.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2))) / 2
  return angle < -Math.PI / 4 ? angle + Math.PI : angle
}

/** Returns the smallest box at angle that contains points. */
export function getEnclosingBox ({ points, angle = getPrincipalAngle(points) }) {
  const origin = { x: 0, y: 0, angle }
  let [start, end, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity]
  for (const point of points) {
    const { along, across } = getBoxOffset(origin, point)
    start = Math.min(start, along)
    end = Math.max(end, along)
    top = Math.min(top, across)
    bottom = Math.max(bottom, across)
  }
  return { ...getBoxPoint(origin, (start + end) / 2, (top + bottom) / 2), angle, length: end - start, thickness: bottom - top }
}

export function getAspectRatio (box) {
  return box.length / box.thickness
}

export function isVerticalBox (box) {
  return Math.abs(Math.sin(box.angle)) > Math.SQRT1_2
}

export function reverseBox (box) {
  return { ...box, angle: box.angle + Math.PI }
}

/** Returns the outline of box as a box that runs down the sleeve. */
export function getDownwardBox (box) {
  const verticalBox = isVerticalBox(box) ? box : { ...box, angle: box.angle + Math.PI / 2, length: box.thickness, thickness: box.length }
  return Math.sin(verticalBox.angle) > 0 ? verticalBox : reverseBox(verticalBox)
}
