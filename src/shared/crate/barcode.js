// Validates the barcode on a sleeve.

const EAN_13_LENGTH = 13

function hasValidCheckDigit (digits) {
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0)
  return weightedSum % 10 === 0
}

/** Returns a UPC-A or EAN-13 in its 13-digit form, or null when text is neither or its check digit is wrong. */
export function parseBarcode (text) {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '')
  // Catalogs also write a barcode as a GTIN-14, which is the EAN-13 after a zero. All zeros is their placeholder.
  if (!/^0?\d{12,13}$/.test(digits) || Number(digits) === 0) return null

  const barcode = digits.padStart(EAN_13_LENGTH, '0').slice(-EAN_13_LENGTH)
  return hasValidCheckDigit(barcode) ? barcode : null
}
