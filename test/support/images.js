// Images for uploads.

import { randomUUID } from 'node:crypto'

import sharp from 'sharp'

/** Returns a sharp instance of a plain JPEG. */
export function createPlainImage ({ width = 64, height = 64 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg()
}

/** Uploads bytes, or a plain JPEG. Returns `{ imageId, url }`. */
export async function uploadTestImage ({ ownerClient, purpose = 'cover', bytes, imageId = randomUUID() }) {
  const base64 = (bytes ?? await createPlainImage().toBuffer()).toString('base64')
  return { imageId, ...await ownerClient.uploadImage({ imageId, purpose, base64 }) }
}
