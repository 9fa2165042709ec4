import { afterEach, beforeAll, expect, test } from 'vitest'

import { RECOGNITION_RATE_LIMIT } from '#functions/shelf/recognize-shelf-photo.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { catalog, clock, context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { uploadTestImage } from '#test/support/images.js'
import { drawShelfPhoto } from '#test/support/shelf-photo.js'

const SPINE_TEXTS = ['MILES DAVIS - KIND OF BLUE', 'HERBIEHANCOCKHEADHUNTERS', 'NICK DRAKE PINK MCON', 'HOUSE BAND - PRIVATE PRESSING']

let booth
let upload
let result

beforeAll(async () => {
  booth = await createTestBooth()
  upload = await uploadTestImage({ ...booth, purpose: 'shelf', bytes: await drawShelfPhoto(SPINE_TEXTS).toBuffer() })
  result = await booth.ownerClient.recognizeShelfPhoto(upload)
})

afterEach(() => catalog.setFault({ fault: null }))

test.each([
  ['a clear spine', 0, 'Kind of Blue'],
  ['a spine without spaces', 1, 'Head Hunters'],
  ['a spine with a wrong letter', 2, 'Pink Moon']
])('recognizeShelfPhoto finds the album of %s', (description, spineIndex, expectedTitle) => {
  expect(result.candidates[spineIndex].album.title).toBe(expectedTitle)
})

test('a spine that no catalog has is a candidate without an album', () => {
  expect(result.candidates[3]).toMatchObject({ phrases: ['HOUSE BAND', 'PRIVATE PRESSING'], album: null, isSearchIncomplete: false })
})

test('recognizeShelfPhoto adds no record', async () => {
  expect(await fetchBoothCollection(booth.boothId, 'records')).toEqual([])
})

test('recognizeShelfPhoto deletes the bytes of the photo', async () => {
  expect(await fetchBoothDocument(booth.boothId, 'images', upload.imageId)).not.toHaveProperty('bytes')
})

test('a retry of recognizeShelfPhoto returns the same candidates', async () => {
  expect(await booth.ownerClient.recognizeShelfPhoto(upload)).toEqual(result)
})

test('recognizeShelfPhoto rejects the photo of another booth with IMAGE_NOT_FOUND', async () => {
  const { ownerClient } = await createTestBooth()

  await expect(ownerClient.recognizeShelfPhoto(upload)).rejects.toMatchObject({ details: { code: 'IMAGE_NOT_FOUND' } })
})

test('recognizeShelfPhoto rejects a cover with IMAGE_NOT_FOUND', async () => {
  const cover = await uploadTestImage(booth)

  await expect(booth.ownerClient.recognizeShelfPhoto(cover)).rejects.toMatchObject({ details: { code: 'IMAGE_NOT_FOUND' } })
})

test('recognizeShelfPhoto rejects with RATE_LIMITED at the hourly limit of the booth', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const { name, maxCount } = RECOGNITION_RATE_LIMIT
  await context.firestore.doc(getBoothPath(boothId, 'rateLimits', name)).set({ windowStartMs: clock.getNowMs(), count: maxCount })
  const photo = await uploadTestImage({ ownerClient, purpose: 'shelf' })

  await expect(ownerClient.recognizeShelfPhoto(photo)).rejects.toMatchObject({ details: { code: 'RATE_LIMITED' } })
})

test('candidates keep their text when every provider is unavailable', async () => {
  catalog.setFault({ fault: 'unavailable' })

  const { candidates } = await booth.ownerClient.recognizeShelfPhoto(upload)

  expect(candidates[0]).toMatchObject({ phrases: ['MILES DAVIS', 'KIND OF BLUE'], album: null, isSearchIncomplete: true })
})
