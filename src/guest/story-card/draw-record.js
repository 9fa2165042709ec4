// Draws a cover, with its disc partly out of the sleeve, on a canvas.

import { getSleeve, SLEEVE_SIZE } from '#shared/theme/sleeve.js'

// In the units of SLEEVE_SIZE.
const DISC = { x: 80, y: 50, radius: 48 }
const GROOVE_RADII = [45, 41, 37, 33, 29, 25]
const SHEEN_ANGLES = [-0.3, 0.05]

function createDiscPath (radius) {
  const path = new Path2D()
  path.arc(DISC.x, DISC.y, radius, 0, 2 * Math.PI)
  return path
}

function drawDisc ({ canvasContext, colors }) {
  canvasContext.fillStyle = colors.disc
  canvasContext.fill(createDiscPath(DISC.radius))

  const sheenPath = new Path2D(`M${DISC.x} ${DISC.y}`)
  sheenPath.arc(DISC.x, DISC.y, DISC.radius, ...SHEEN_ANGLES)
  Object.assign(canvasContext, { fillStyle: colors.discGroove, globalAlpha: 0.6 })
  canvasContext.fill(sheenPath)

  Object.assign(canvasContext, { strokeStyle: colors.discGroove, lineWidth: 0.4, globalAlpha: 1 })
  for (const radius of GROOVE_RADII) canvasContext.stroke(createDiscPath(radius))
}

function drawSleeve ({ canvasContext, record }) {
  const { backgroundColor, shapes } = getSleeve(record)
  const squarePath = new Path2D(`M0 0H${SLEEVE_SIZE}V${SLEEVE_SIZE}H0z`)
  canvasContext.clip(squarePath)
  canvasContext.fillStyle = backgroundColor
  canvasContext.fill(squarePath)
  for (const { path, color } of shapes) {
    canvasContext.fillStyle = color
    canvasContext.fill(new Path2D(path))
  }
}

/** Crops coverImage to its central square. */
function drawCoverImage ({ canvasContext, coverImage }) {
  const { naturalWidth, naturalHeight } = coverImage
  const side = Math.min(naturalWidth, naturalHeight)
  canvasContext.drawImage(coverImage, (naturalWidth - side) / 2, (naturalHeight - side) / 2, side, side, 0, 0, SLEEVE_SIZE, SLEEVE_SIZE)
}

/** A null coverImage draws record's generated sleeve. */
export function drawRecord ({ canvasContext, record, coverImage, colors, x, y, size }) {
  canvasContext.save()
  canvasContext.translate(x, y)
  canvasContext.scale(size / SLEEVE_SIZE, size / SLEEVE_SIZE)
  drawDisc({ canvasContext, colors })
  if (coverImage) drawCoverImage({ canvasContext, coverImage })
  else drawSleeve({ canvasContext, record })
  canvasContext.restore()
}
