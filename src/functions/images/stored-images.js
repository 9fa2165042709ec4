// Reads and deletes the images of a booth. The server finds an image by its id, and never fetches a client's URL.

import { fetchDocument } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { parseImageId } from '#shared/images/image-url.js'

const MAX_DELETIONS_PER_RUN = 200

export function getImageRef ({ context, boothId, imageId }) {
  return context.firestore.doc(getBoothPath(boothId, 'images', imageId))
}

/** Returns the JPEG bytes of a cover, or null. A shelf photo is private, so it is null too. */
export async function fetchCoverImage ({ context, boothId, imageId }) {
  const image = await fetchDocument(context.firestore, getImageRef({ context, boothId, imageId }))
  return image?.purpose === 'cover' ? image.bytes : null
}

/** Does nothing when url is null, a provider's cover, or an image of another booth. */
export async function deleteImageByUrl ({ context, boothId, url }) {
  const imageId = parseImageId({ boothId, url })
  if (imageId) await getImageRef({ context, boothId, imageId }).delete()
}

/** Deletes the shelf photos that an app uploaded and never removed. */
export async function deleteExpiredImages ({ context }) {
  const { firestore, getNowMs } = context
  const expiredImages = firestore.collectionGroup('images').where('expiresAt', '<=', new Date(getNowMs()))
  const snapshot = await expiredImages.select().limit(MAX_DELETIONS_PER_RUN).get()
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()))
}
