// Samples bitmaps. A bitmap is `{ data, width, height, channels }` with interleaved bytes, as sharp returns them.

import sharp from 'sharp'

import { getBoxPoint } from '#shared/images/text-box.js'

export function openBitmap ({ data, width, height, channels }) {
  return sharp(data, { raw: { width, height, channels } })
}

/** Runs a sharp pipeline, and returns its bitmap. */
export async function renderBitmap (image) {
  const { data, info: { width, height, channels } } = await image.raw().toBuffer({ resolveWithObject: true })
  return { data, width, height, channels }
}

/** Returns the interpolated value of one channel. A point outside the bitmap takes the nearest edge. */
function getSample ({ data, width, height, channels }, x, y, channel) {
  const column = Math.min(Math.max(x - 0.5, 0), width - 1.001)
  const row = Math.min(Math.max(y - 0.5, 0), height - 1.001)
  const topIndex = (Math.floor(row) * width + Math.floor(column)) * channels + channel
  const bottomIndex = topIndex + width * channels
  const top = data[topIndex] + (data[topIndex + channels] - data[topIndex]) * (column % 1)
  const bottom = data[bottomIndex] + (data[bottomIndex + channels] - data[bottomIndex]) * (column % 1)
  return top + (bottom - top) * (row % 1)
}

/** Returns the content of box, turned so that its text runs from left to right, and stretched to width and height. */
export function cropBox ({ photo, box, width, height }) {
  const { channels } = photo
  const data = new Uint8ClampedArray(width * height * channels)
  const [stepX, stepY] = [Math.cos(box.angle) * box.length / width, Math.sin(box.angle) * box.length / width]
  for (let row = 0; row < height; row++) {
    const start = getBoxPoint(box, (0.5 / width - 0.5) * box.length, ((row + 0.5) / height - 0.5) * box.thickness)
    for (let column = 0; column < width; column++) {
      for (let channel = 0; channel < channels; channel++) {
        data[(row * width + column) * channels + channel] = getSample(photo, start.x + column * stepX, start.y + column * stepY, channel)
      }
    }
  }
  return { data, width, height, channels }
}

/** Returns, by row, the squared change of color from each pixel of an RGB bitmap to the one `step` to its right. */
export function getEnergyRows ({ bitmap: { data, width, height }, step }) {
  return Array.from({ length: height }, (_, row) => new Float32Array(width - step).map((_, column) => {
    const [left, right] = [3 * (row * width + column), 3 * (row * width + column + step)]
    return (data[left] - data[right]) ** 2 + (data[left + 1] - data[right + 1]) ** 2 + (data[left + 2] - data[right + 2]) ** 2
  }))
}
