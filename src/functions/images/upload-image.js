// Stores a cover or a shelf photo.

import { fetchDocument } from '#functions/common/documents.js'
import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { MAX_IMAGE_SIZES } from '#shared/images/image-limits.js'
import { getImageUrl } from '#shared/images/image-url.js'

import { getImageRef } from './stored-images.js'

const HOUR_MS = 3_600_000

export const SHELF_PHOTO_LIFETIME_MS = HOUR_MS

export const UPLOAD_RATE_LIMITS = {
  cover: { name: 'coverUploads', maxCount: 300, windowMs: HOUR_MS },
  shelf: { name: 'shelfUploads', maxCount: 120, windowMs: HOUR_MS }
}

/** Returns `{ url }`. A retry with the same imageId stores nothing. */
export async function uploadImage ({ context, caller: { boothId }, input: { imageId, purpose, base64 } }) {
  const imageRef = getImageRef({ context, boothId, imageId })
  const url = getImageUrl({ boothId, imageId })
  if (await fetchDocument(context.firestore, imageRef)) return { url }

  await consumeBoothRateLimit({ context, boothId, limit: UPLOAD_RATE_LIMITS[purpose] })
  const { encodeImage } = await import('./encode-image.js')
  const image = await encodeImage({ bytes: Buffer.from(base64, 'base64'), maxSize: MAX_IMAGE_SIZES[purpose] })
  const nowMs = context.getNowMs()
  const expiresAt = purpose === 'shelf' ? new Date(nowMs + SHELF_PHOTO_LIFETIME_MS) : null
  await imageRef.set({ ...image, purpose, createdAt: new Date(nowMs), expiresAt })
  return { url }
}
