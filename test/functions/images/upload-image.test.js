import sharp from 'sharp'
import { beforeAll, expect, test } from 'vitest'

import { deleteExpiredImages, fetchCoverImage } from '#functions/images/stored-images.js'
import { SHELF_PHOTO_LIFETIME_MS, UPLOAD_RATE_LIMITS } from '#functions/images/upload-image.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { MAX_UPLOAD_BYTES } from '#shared/images/image-limits.js'
import { clock, context, createGuestClient, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { createPlainImage, uploadTestImage } from '#test/support/images.js'

let boothId
let ownerClient

beforeAll(async () => {
  ({ boothId, ownerClient } = await createTestBooth())
})

function fetchImage (imageId) {
  return fetchBoothDocument(boothId, 'images', imageId)
}

async function fetchStoredMetadata (image) {
  const { imageId } = await uploadTestImage({ ownerClient, bytes: await image.toBuffer() })
  return sharp(await fetchCoverImage({ context, boothId, imageId })).metadata()
}

test('uploadImage stores a PNG cover as a downscaled JPEG', async () => {
  const metadata = await fetchStoredMetadata(createPlainImage({ width: 1600, height: 1200 }).png())

  expect(metadata).toMatchObject({ format: 'jpeg', width: 800, height: 600 })
})

test('uploadImage applies the EXIF orientation', async () => {
  const metadata = await fetchStoredMetadata(createPlainImage({ width: 60, height: 40 }).withMetadata({ orientation: 6 }))

  expect(metadata).toMatchObject({ width: 40, height: 60 })
})

test('uploadImage strips the location of a photo', async () => {
  const metadata = await fetchStoredMetadata(createPlainImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } }))

  expect(metadata.exif).toBeUndefined()
})

test('uploadImage compresses a detailed shelf photo to at most 900 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 }
  const bytes = await sharp({ create: { width: 1600, height: 1400, channels: 3, noise } }).jpeg({ quality: 100 }).toBuffer()

  const { imageId } = await uploadTestImage({ ownerClient, purpose: 'shelf', bytes })

  expect((await fetchImage(imageId)).bytes.length).toBeLessThanOrEqual(900_000)
})

test('a retry of uploadImage returns the same url and does not count against the rate limit', async () => {
  const firstUpload = await uploadTestImage({ ownerClient })
  const usage = await fetchBoothDocument(boothId, 'rateLimits', 'coverUploads')

  const secondUpload = await uploadTestImage({ ownerClient, imageId: firstUpload.imageId })

  expect(secondUpload).toEqual(firstUpload)
  expect(await fetchBoothDocument(boothId, 'rateLimits', 'coverUploads')).toEqual(usage)
})

test.each([
  ['an empty file', 'INVALID_IMAGE', () => Buffer.alloc(0)],
  ['an SVG file', 'INVALID_IMAGE', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', 'INVALID_IMAGE', async () => (await createPlainImage().toBuffer()).subarray(0, 100)],
  ['more than 50 megapixels', 'IMAGE_TOO_LARGE', () => createPlainImage({ width: 8000, height: 6400 }).toBuffer()],
  ['more than MAX_UPLOAD_BYTES', 'PAYLOAD_TOO_LARGE', () => Buffer.alloc(MAX_UPLOAD_BYTES + 1000)]
])('uploadImage rejects %s with %s', async (description, code, createBytes) => {
  const upload = uploadTestImage({ ownerClient, bytes: await createBytes() })

  await expect(upload).rejects.toMatchObject({ details: { code } })
})

test('uploadImage rejects with RATE_LIMITED at the hourly limit of the booth', async () => {
  const booth = await createTestBooth()
  const { name, maxCount } = UPLOAD_RATE_LIMITS.cover
  await context.firestore.doc(getBoothPath(booth.boothId, 'rateLimits', name)).set({ windowStartMs: clock.getNowMs(), count: maxCount })

  await expect(uploadTestImage(booth)).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } })
})

test('uploadImage rejects a guest with PERMISSION_DENIED', async () => {
  await expect(uploadTestImage({ ownerClient: createGuestClient() })).rejects.toMatchObject({ details: { code: 'PERMISSION_DENIED' } })
})

test('fetchCoverImage returns null for a shelf photo', async () => {
  const { imageId } = await uploadTestImage({ ownerClient, purpose: 'shelf' })

  expect(await fetchCoverImage({ context, boothId, imageId })).toBeNull()
})

test('removeImage deletes the image, and succeeds on a retry', async () => {
  const { imageId, url } = await uploadTestImage({ ownerClient })

  await ownerClient.removeImage({ url })
  await ownerClient.removeImage({ url })

  expect(await fetchImage(imageId)).toBeNull()
})

test('removeImage leaves the image of another booth', async () => {
  const { imageId, url } = await uploadTestImage({ ownerClient })
  const otherBooth = await createTestBooth()

  await otherBooth.ownerClient.removeImage({ url })

  expect(await fetchImage(imageId)).not.toBeNull()
})

test('deleteExpiredImages deletes only shelf photos past their lifetime', async () => {
  const oldCover = await uploadTestImage({ ownerClient })
  const oldPhoto = await uploadTestImage({ ownerClient, purpose: 'shelf' })
  clock.advanceByMs(SHELF_PHOTO_LIFETIME_MS)
  const newPhoto = await uploadTestImage({ ownerClient, purpose: 'shelf' })

  await deleteExpiredImages({ context })

  const images = await Promise.all([oldCover, oldPhoto, newPhoto].map(({ imageId }) => fetchImage(imageId)))
  expect(images.map((image) => image?.id)).toEqual([oldCover.imageId, undefined, newPhoto.imageId])
})
