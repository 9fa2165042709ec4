import { nanoid } from '@reduxjs/toolkit'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { chooseFile } from './choose-file.js'

const DATA_URL_PREFIX = 'data:image/jpeg;base64,'

/** Returns the chosen image as base64 JPEG, downscaled as the phone's picker does, or null on cancel. */
async function chooseImage (maxSize) {
  const file = await chooseFile({ accept: 'image/*' })
  if (!file) return null
  const bitmap = await createImageBitmap(file).catch((error) => {
    throw createCodedError({ code: ERROR_CODES.INVALID_IMAGE, message: error.message })
  })
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height))
  const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width * scale, height: bitmap.height * scale })
  Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }).drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/jpeg').slice(DATA_URL_PREFIX.length)
}

/** Opens the browser's file chooser for either source, unless setNextImage gave base64 bytes, or null for a cancel. */
export function createFakeImagePicker () {
  const nextImages = []
  let isPermissionDenied = false
  return {
    async pickImage ({ source, maxSize }) {
      if (source === 'camera' && isPermissionDenied) return { isPermissionDenied: true }
      const base64 = nextImages.length > 0 ? nextImages.shift() : await chooseImage(maxSize)
      return base64 === null ? null : { imageId: nanoid(), uri: DATA_URL_PREFIX + base64, base64 }
    },
    setNextImage (base64) { nextImages.push(base64) },
    setPermissionDenied (value) { isPermissionDenied = value }
  }
}
