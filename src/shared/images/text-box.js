// A text box is a rotated rectangle in photo pixels: `{ x, y, angle, length, thickness }`, where x and y are its center.
// Its text runs along angle, which is 0 for left to right and π/2 for top to bottom.

/** Returns the point at `along` in the direction of box's text, and at `across` toward the line below it. */
export function getBoxPoint (box, along, across) {
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)]
  return { x: box.x + along * cosine - across * sine, y: box.y + along * sine + across * cosine }
}

/** The inverse of getBoxPoint. */
export function getBoxOffset (box, point) {
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)]
  const [deltaX, deltaY] = [point.x - box.x, point.y - box.y]
  return { along: deltaX * cosine + deltaY * sine, across: deltaY * cosine - deltaX * sine }
}

export function getBoxCorners (box) {
  return [[-1, -1], [1, -1], [1, 1], [-1, 1]].map(([along, across]) => getBoxPoint(box, along * box.length / 2, across * box.thickness / 2))
}
