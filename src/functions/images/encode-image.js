// Turns an uploaded file into the JPEG that is stored: upright, downscaled, and without metadata such as a location.

import sharp from 'sharp'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

// A Firestore document holds 1 MiB.
const MAX_STORED_BYTES = 900_000
const MAX_PIXEL_COUNT = 50_000_000
const JPEG_QUALITIES = [88, 75, 60, 40, 20]

// Only photo formats are decoded: sharp would otherwise also render SVG and read TIFF.
const FILE_SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s

function throwInvalidImage (error) {
  throw createCodedError({ code: ERROR_CODES.INVALID_IMAGE, message: `image cannot be decoded: ${error.message}` })
}

async function assertAcceptedImage (bytes) {
  if (!FILE_SIGNATURE_PATTERN.test(bytes.toString('latin1', 0, 12))) throwInvalidImage(new Error('format is not JPEG, PNG or WebP'))
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwInvalidImage)
  if (width * height > MAX_PIXEL_COUNT) {
    throw createCodedError({ code: ERROR_CODES.IMAGE_TOO_LARGE, message: `width=${width} by height=${height} exceeds maxPixelCount=${MAX_PIXEL_COUNT}` })
  }
}

/** Returns `{ bytes, width, height }` at the highest quality that fits in a document. */
export async function encodeImage ({ bytes, maxSize }) {
  await assertAcceptedImage(bytes)
  const image = sharp(bytes, { failOn: 'error' }).autoOrient().resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true }).flatten({ background: 'white' })
  for (const quality of JPEG_QUALITIES) {
    const { data, info } = await image.jpeg({ quality }).toBuffer({ resolveWithObject: true }).catch(throwInvalidImage)
    if (data.length <= MAX_STORED_BYTES) return { bytes: data, width: info.width, height: info.height }
  }
  throw createCodedError({ code: ERROR_CODES.IMAGE_TOO_LARGE, message: `image exceeds maxStoredBytes=${MAX_STORED_BYTES} at every quality` })
}
