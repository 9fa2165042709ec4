import { recognizeShelfPhoto } from '#functions/shelf/recognize-shelf-photo.js'
import { MAX_UPLOAD_BASE64_LENGTH } from '#shared/images/image-limits.js'
import { imageUrlSchema, uploadImageSchema } from '#shared/schemas/image.js'

import { deleteExpiredImages, deleteImageByUrl } from './stored-images.js'
import { uploadImage } from './upload-image.js'

const UPLOAD_FIELD_BYTES = 1000

function removeImage ({ context, caller, input }) {
  return deleteImageByUrl({ context, boothId: caller.boothId, url: input.url })
}

export const imageFunctions = {
  callables: {
    uploadImage: {
      access: 'owner',
      schema: uploadImageSchema,
      handler: uploadImage,
      maxPayloadBytes: MAX_UPLOAD_BASE64_LENGTH + UPLOAD_FIELD_BYTES,
      options: { memory: '1GiB', concurrency: 4 }
    },
    removeImage: { access: 'owner', schema: imageUrlSchema, handler: removeImage },
    recognizeShelfPhoto: {
      access: 'owner',
      schema: imageUrlSchema,
      handler: recognizeShelfPhoto,
      // Recognition keeps one core busy, so each photo gets an instance to itself.
      options: { memory: '2GiB', cpu: 2, concurrency: 1, timeoutSeconds: 180 }
    }
  },
  scheduledJobs: [deleteExpiredImages]
}
