// Turns one row of a crate CSV into a record, or into the reason that it is skipped.

import { getExcerpt } from '#functions/imports/import-items.js'
import { hasRequiredColumns, REQUIRED_CSV_FIELDS } from '#shared/imports/csv-file.js'

import { parseCell } from './csv-cells.js'

const MISSING_FIELD_REASONS = { artist: 'missingArtist', title: 'missingTitle' }
const TOTAL_LABEL_PATTERN = /^(?:(?:grand |sub)?total|sum|합계|총계|合計|総計):?$/i
// Discogs numbers artists who share a name, as in "Nirvana (2)".
const DISCOGS_ARTIST_NUMBER_PATTERN = / \(\d+\)/g
const DISCOGS_DEFAULT_LOCATION_PATTERN = /^uncategorized\W*$/i

function getCell ({ row, layout, field }) {
  return row.cells[layout.columnMapping[field]]?.trim() ?? ''
}

/** An unquoted delimiter in a name shifts the cells after it, so "Earth, Wind & Fire" would be read as "Earth". */
function hasExtraFields ({ row, layout }) {
  const namedColumnCount = layout.headerRow?.cells.length ?? layout.columnCount
  return row.cells.length > layout.columnCount || row.cells.slice(namedColumnCount).some((cell) => cell.trim())
}

/** Returns why row does not hold a record in its mapped columns, or null. */
function getStructureReason ({ row, layout }) {
  const { headerRow, columnMapping } = layout
  if (!hasRequiredColumns(columnMapping)) return 'unmappedColumns'
  if (row.hasQuoteError) return 'unbalancedQuotes'
  if (hasExtraFields({ row, layout })) return 'tooManyFields'

  const isHeaderCell = (field) => getCell({ row, layout, field }) === getCell({ row: headerRow, layout, field })
  if (headerRow && row.rowNumber < headerRow.rowNumber) return 'aboveHeader'
  if (headerRow && REQUIRED_CSV_FIELDS.every(isHeaderCell)) return 'repeatedHeader'

  const [firstCell, ...otherCells] = row.cells
  return TOTAL_LABEL_PATTERN.test(firstCell.trim()) && !/\p{L}/u.test(otherCells.join('')) ? 'totalRow' : null
}

function removeDiscogsMarkup ({ shelfLocation, ...record }) {
  const hasShelfLocation = shelfLocation && !DISCOGS_DEFAULT_LOCATION_PATTERN.test(shelfLocation.normalize('NFKC'))
  return {
    ...record,
    artist: record.artist.replace(DISCOGS_ARTIST_NUMBER_PATTERN, ''),
    ...(hasShelfLocation && { shelfLocation })
  }
}

/** Returns the row's artist and title cells as they are written, for display. */
export function getRowNames ({ row, layout }) {
  return Object.fromEntries(REQUIRED_CSV_FIELDS.map((field) => [field, getExcerpt(getCell({ row, layout, field }))]))
}

function createSkippedRow ({ row, layout, reason, values: { artist, title, ...fields } = {} }) {
  return { rowNumber: row.rowNumber, reason, ...getRowNames({ row, layout }), fields }
}

/** Returns the readable cells as values, by field, and a warning for each doubtful cell. */
function parseMappedCells ({ row, layout }) {
  const values = {}
  const warnings = []
  for (const field of Object.keys(layout.columnMapping)) {
    const cell = getCell({ row, layout, field })
    const { value, reason } = parseCell({ field, cell })
    if (value !== undefined) values[field] = value
    // Two stray quotes on different lines form one valid cell out of several rows.
    if (reason || cell.includes('\n')) warnings.push({ rowNumber: row.rowNumber, field, reason: reason ?? 'joinedLines', value: getExcerpt(cell) })
  }
  return { values, warnings }
}

/**
 * Returns `{ record, warnings }` or `{ skippedRow }`. An unreadable optional cell is left out with a warning.
 * layout is `{ headerRow, columnCount, columnMapping, isDiscogsExport }`.
 */
export function parseRecordRow ({ row, layout }) {
  const structureReason = getStructureReason({ row, layout })
  if (structureReason) return { skippedRow: createSkippedRow({ row, layout, reason: structureReason }) }

  const { values, warnings } = parseMappedCells({ row, layout })
  const missingField = REQUIRED_CSV_FIELDS.find((field) => !(field in values))
  if (missingField) {
    const reason = warnings.find(({ field }) => field === missingField)?.reason ?? MISSING_FIELD_REASONS[missingField]
    return { skippedRow: createSkippedRow({ row, layout, reason, values }) }
  }
  return { record: layout.isDiscogsExport ? removeDiscogsMarkup(values) : values, warnings }
}
