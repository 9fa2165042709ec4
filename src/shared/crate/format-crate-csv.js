// The crate export. Its header holds the field names, which the CSV import recognizes.

import Papa from 'papaparse'

import { escapeFormula } from './formula-escape.js'

const FIELD_NAMES = ['artist', 'title', 'year', 'barcode', 'genre', 'bpm', 'shelfLocation', 'discogsId']

// Without it Excel decodes the file in the system code page, which corrupts Korean and Japanese.
const BYTE_ORDER_MARK = '\ufeff'

/** Groups the 13 digits as they are printed on a sleeve. Excel would round ungrouped digits to 8.88751E+11. */
function formatBarcode (barcode) {
  return [barcode.slice(0, 1), barcode.slice(1, 7), barcode.slice(7)].join(' ')
}

function formatCell ({ record, fieldName }) {
  const text = String(record[fieldName] ?? '')
  return fieldName === 'barcode' && text ? formatBarcode(text) : escapeFormula(text)
}

export function formatCrateCsv (records) {
  const rows = records.map((record) => FIELD_NAMES.map((fieldName) => formatCell({ record, fieldName })))
  return BYTE_ORDER_MARK + Papa.unparse([FIELD_NAMES, ...rows])
}
