// Turns the text of a cell into the value of a record field.

import { parseBarcode } from '#shared/crate/barcode.js'
import { unescapeFormula } from '#shared/crate/formula-escape.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'
import { normalizeUserText } from '#shared/text/user-text.js'

// '0123 and ="0123" keep a number as text in a spreadsheet.
const TEXT_MARKER_PATTERN = /^'|^="|"$/g
const UNKNOWN_NUMBER_PATTERN = /^(?:0+(?:[.,]0+)?|[-–—?]+|#?n\/?a|null|none|unknown|없음|미상|なし|不明)$/i
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,](\d+))?e\+?(\d+)$/i
const ZERO_FRACTION_PATTERN = /[.,]0{1,2}$/
const DIGIT_GROUPS_PATTERN = /^\d{1,3}(?:[,.' ]\d{3})+$/
const UPC_A_LENGTH = 12

/** Removes what a spreadsheet's number format adds to an integer, as in "1,973.00". */
function removeNumberFormat (text) {
  const integerText = text.replace(ZERO_FRACTION_PATTERN, '')
  return DIGIT_GROUPS_PATTERN.test(integerText) ? integerText.replace(/\D/g, '') : integerText
}

/** Returns "1.365E+02" as "136.5" and other text unchanged, or null when digits were lost, as in "5.01696E+12". */
function expandScientificNotation (text) {
  const [match, fractionDigits = '', exponent] = text.match(SCIENTIFIC_NOTATION_PATTERN) ?? []
  if (!match) return text
  return fractionDigits.length < Number(exponent) ? null : String(Number(text.replace(',', '.')))
}

/** Reads a year, alone or in a date. A decade such as "1970s" and a two-digit year are not guessed at. */
function parseYear (text) {
  const [, yearText] = removeNumberFormat(text).match(/(?<!\d)(\d{4})(?:[01]\d[0-3]\d)?(?!\d|'?s|年代|년대)/) ?? []
  return Number(yearText)
}

function parseBpm (text) {
  const [, bpmText] = text.match(/^(\d+(?:[.,]\d+)?) ?(?:bpm)?$/i) ?? []
  return Number(bpmText?.replace(',', '.'))
}

/** A spreadsheet drops the leading zeros of a number. The check digit confirms the padded form. */
function parsePaddedBarcode (text) {
  const digits = removeNumberFormat(text)
  return parseBarcode(/^\d{10,11}$/.test(digits) ? digits.padStart(UPC_A_LENGTH, '0') : digits)
}

function parseDiscogsId (text) {
  const [, idText] = removeNumberFormat(text).match(/^\[?r?(\d+)\]?$/) ?? text.match(/discogs\.com\/(?:.*\/)?release\/(\d+)/) ?? []
  return Number(idText)
}

const NUMBER_PARSERS_BY_FIELD = { year: parseYear, bpm: parseBpm, barcode: parsePaddedBarcode, discogsId: parseDiscogsId }

function isValidValue ({ field, value }) {
  return value !== null && recordFieldsSchema.shape[field].safeParse(value).success
}

function parseTextCell ({ field, text }) {
  const value = unescapeFormula(text)
  return isValidValue({ field, value }) ? { value } : { reason: 'textTooLong' }
}

function parseNumberCell ({ field, text }) {
  // NFKC turns full-width digits into ASCII.
  const numberText = text.normalize('NFKC').replace(TEXT_MARKER_PATTERN, '')
  if (numberText === '' || UNKNOWN_NUMBER_PATTERN.test(numberText)) return {}
  const decimalText = expandScientificNotation(numberText)
  if (decimalText === null) return { reason: 'roundedNumber' }

  const value = NUMBER_PARSERS_BY_FIELD[field](decimalText)
  return isValidValue({ field, value }) ? { value } : { reason: 'invalidValue' }
}

/** Returns `{ value }`, `{ reason }` when cell cannot be read as field, or `{}` when it is empty. */
export function parseCell ({ field, cell }) {
  const text = normalizeUserText(cell)
  if (text === '') return {}
  // The decoder leaves U+FFFD where the bytes are not valid in the encoding.
  if (text.includes('\ufffd')) return { reason: 'unreadableText' }
  return field in NUMBER_PARSERS_BY_FIELD ? parseNumberCell({ field, text }) : parseTextCell({ field, text })
}
