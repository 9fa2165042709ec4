// An uploaded image's URL is its path on the guest server.

const IMAGE_URL_PATTERN = /^\/images\/([\w-]{1,128})\/(?!__.*__$)([\w-]{1,128})$/

export function getImageUrl ({ boothId, imageId }) {
  return `/images/${boothId}/${imageId}`
}

/** Returns the id of the image at url, or null when url is not an image of boothId. */
export function parseImageId ({ boothId, url }) {
  const [, urlBoothId, imageId] = url?.match(IMAGE_URL_PATTERN) ?? []
  return urlBoothId === boothId ? imageId : null
}
