// Takes a photo with the system camera, or picks one from the library.

import { nanoid } from '@reduxjs/toolkit'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'
import { VisionCamera } from 'react-native-vision-camera'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const JPEG_QUALITY = 0.8

// launchCamera never asks: without the permission it fails on Android, and shows a black viewfinder on iOS.
async function requestCameraPermission () {
  return VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission()
}

export const imagePicker = {
  /**
   * source is 'camera' or 'library', which needs no permission. maxSize bounds the longest side in pixels.
   * Returns `{ imageId, uri, base64 }`, null on cancel, or `{ isPermissionDenied: true }`.
   */
  async pickImage ({ source, maxSize }) {
    if (source === 'camera' && !await requestCameraPermission()) return { isPermissionDenied: true }

    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxSize,
      maxHeight: maxSize,
      quality: JPEG_QUALITY,
      includeBase64: true,
      // Converts HEIC, which the server does not decode.
      assetRepresentationMode: 'compatible'
    })
    if (didCancel) return null
    if (errorCode) throw new Error(`image picker failed with errorCode=${errorCode}: ${errorMessage}`)

    const { uri, base64 } = assets?.[0] ?? {}
    if (!base64) throw createCodedError({ code: ERROR_CODES.INVALID_IMAGE, message: `image picker could not read the asset from source=${source}` })
    return { imageId: nanoid(), uri, base64 }
  }
}
