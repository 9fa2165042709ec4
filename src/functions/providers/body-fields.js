// Values that all three catalogs write in similar ways.

import { z } from 'zod'

const MIN_YEAR = 1900

/** Text that may be absent, null or empty, all of which parse to null. */
export const optionalTextSchema = z.string().nullish().transform((text) => text || null)

/** The year of "1959-08-17", "1959" or 1959. Providers write an unknown year as 0, which parses to null. */
export const yearSchema = z.union([z.string(), z.number()]).nullish().transform((value) => {
  const year = Number.parseInt(value, 10)
  return year >= MIN_YEAR ? year : null
})

/** Drops a malformed row. If every row is malformed the format has changed, which must not read as "no match". */
export function createRowsSchema (rowSchema) {
  return z.array(rowSchema.catch(false))
    .refine((rows) => rows.length === 0 || rows.some((row) => row !== false), 'every row is malformed')
    .transform((rows) => rows.filter(Boolean))
}

/** Providers pad one barcode to 12, 13 or 14 digits, and Discogs keeps its printed spaces and hyphens. */
export function isSameBarcode (firstText, secondText) {
  const [firstDigits, secondDigits] = [firstText, secondText].map((text) => text?.replace(/[\s-]/g, '').replace(/^0+/, ''))
  return Boolean(firstDigits) && firstDigits === secondDigits
}

/** Returns the UPC-A form of a 13-digit barcode, if it has one, and then the barcode itself. */
export function getBarcodeForms (barcode) {
  return barcode.startsWith('0') ? [barcode.slice(1), barcode] : [barcode]
}

/** Numbers a digital release's tracks "1", "2", or "1-1", "2-1" when it has several discs. */
export function assignTrackPositions (tracks) {
  const hasSeveralDiscs = tracks.some((track) => track.discNumber > 1)
  return tracks.map(({ discNumber = 1, trackNumber, ...track }, trackIndex) => {
    const number = trackNumber ?? trackIndex + 1
    return { ...track, position: hasSeveralDiscs ? `${discNumber}-${number}` : String(number) }
  })
}
