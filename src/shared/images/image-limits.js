// Size limits of uploaded images.

/** The longest side in pixels, by purpose. The phone downscales to it before an upload, and the server does so again. */
export const MAX_IMAGE_SIZES = Object.freeze({ cover: 800, shelf: 2560 })

/** Far above a downscaled JPEG, because the image picker keeps a PNG lossless. */
export const MAX_UPLOAD_BYTES = 7_000_000

export const MAX_UPLOAD_BASE64_LENGTH = Math.ceil(MAX_UPLOAD_BYTES / 3) * 4
