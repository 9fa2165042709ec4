import jsQR from 'jsqr'
import sharp from 'sharp'

/** Returns the text of the QR code in an encoded image, or undefined when there is none. */
export async function decodeQrCode (imageBytes) {
  const { data, info } = await sharp(imageBytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}
