// Turns an uploaded shelf photo into candidates for the owner to confirm. It adds no record.

import { fetchDocument } from '#functions/common/documents.js'
import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { getImageRef } from '#functions/images/stored-images.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { parseImageId } from '#shared/images/image-url.js'

import { findCandidates } from './find-candidates.js'

export const RECOGNITION_RATE_LIMIT = { name: 'shelfRecognitions', maxCount: 120, windowMs: 3_600_000 }

// The text replaces the photo, which is thus deleted at once, and a retry reads that text instead.
async function replacePhotoWithSpines ({ imageRef, image }) {
  const { readSpines } = await import('./ocr/read-spines.js')
  const spines = await readSpines(image.bytes)
  const { purpose, width, height, expiresAt } = image
  await imageRef.set({ purpose, width, height, spines, expiresAt: new Date(expiresAt) })
  return spines
}

/** Returns `{ width, height, candidates }`. A candidate is `{ phrases, box, album, isSearchIncomplete }`. */
export async function recognizeShelfPhoto ({ context, caller: { boothId, booth }, input: { url } }) {
  const imageId = parseImageId({ boothId, url })
  const imageRef = imageId && getImageRef({ context, boothId, imageId })
  const image = imageRef && await fetchDocument(context.firestore, imageRef)
  if (image?.purpose !== 'shelf') throw createCodedError({ code: ERROR_CODES.IMAGE_NOT_FOUND, message: `url=${url} is not a shelf photo of boothId=${boothId}` })

  await consumeBoothRateLimit({ context, boothId, limit: RECOGNITION_RATE_LIMIT })
  const spines = image.spines ?? await replacePhotoWithSpines({ imageRef, image })
  return { width: image.width, height: image.height, candidates: await findCandidates({ context, booth, spines }) }
}
