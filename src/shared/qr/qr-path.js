import { encode } from 'uqr'

// The QR specification asks for a blank margin of four modules.
const QUIET_ZONE_MODULE_COUNT = 4

/** Returns the QR code of text as SVG path data in a square of `size` modules. */
export function getQrPath (text) {
  const { size, data: rows } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT })
  const path = rows.flatMap((row, y) => row.map((isDark, x) => isDark ? `M${x} ${y}h1v1h-1z` : '')).join('')
  return { size, path }
}
