// MediaStore: stores covers and shelf photos through the image callables.

import { createBackend } from '#booth/backend/create-backend.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { MAX_UPLOAD_BASE64_LENGTH } from '#shared/images/image-limits.js'

const UPLOAD_TIMEOUT_MS = 90_000

export function createMediaStore ({ firebase }) {
  const backend = createBackend(firebase)
  return {
    /** Takes a file from imagePicker with a purpose, 'cover' or 'shelf'. Returns `{ url }`, the same on a retry. */
    async upload ({ imageId, base64, purpose }) {
      if (base64.length > MAX_UPLOAD_BASE64_LENGTH) {
        throw createCodedError({
          code: ERROR_CODES.IMAGE_TOO_LARGE,
          message: `base64 length=${base64.length} exceeds maxLength=${MAX_UPLOAD_BASE64_LENGTH}`
        })
      }
      return backend.callFunction('uploadImage', { imageId, base64, purpose }, { timeoutMs: UPLOAD_TIMEOUT_MS })
    },

    async remove (url) {
      await backend.callFunction('removeImage', { url })
    }
  }
}
