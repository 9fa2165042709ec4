// Recognizes the header row of a crate CSV.

import { hasRequiredColumns, MAX_CSV_COLUMN_COUNT } from '#shared/imports/csv-file.js'

export const MAX_HEADER_ROW_NUMBER = 30

const HEADER_NOTE_PATTERN = /[(（].*/s

// Normalized names, most specific first: a track list has both "title" and "album", and the record is the album.
const COLUMN_NAMES_BY_FIELD = {
  artist: [
    'albumartistnames', 'artist', 'artists', 'artistname', 'artistnames', 'albumartist', 'performer', 'band', 'musician',
    '아티스트', '아티스트명', '아티스트이름', '가수', '가수명', '뮤지션', '연주자',
    'アルバムアーティスト名', 'アーティスト', 'アーティスト名', 'アーチスト', '歌手', '歌手名', '演奏者'
  ],
  title: [
    'album', 'albumtitle', 'albumname', '앨범', '앨범명', '앨범이름', '앨범제목', '음반', '음반명', '음반제목', 'アルバム', 'アルバム名', 'アルバムタイトル',
    'title', 'releasetitle', 'recordtitle', 'record', '제목', '타이틀', 'タイトル', '作品名', '題名'
  ],
  year: [
    'originalyear', 'originalreleasedate', 'year', 'releaseyear', 'yearreleased', 'released', 'releasedate', 'albumreleasedate',
    '연도', '년도', '발매연도', '발매년도', '발매년', '발매일', '年', '発売年', 'リリース年', '発表年', '発売日', 'リリース日', 'アルバム発売日'
  ],
  genre: ['genre', 'genres', 'artistgenres', 'style', '장르', 'ジャンル'],
  bpm: ['bpm', 'tempo', '템포', 'テンポ'],
  shelfLocation: [
    'shelflocation', 'shelf', 'location', 'collectionfolder', '위치', '선반', '선반위치', '보관위치', '棚', '棚番号', '棚の位置', '場所', '保管場所'
  ],
  barcode: ['barcode', 'upc', 'ean', 'upcean', 'jan', '바코드', 'バーコード', 'janコード'],
  discogsId: ['discogsid', 'releaseid', 'discogsreleaseid', 'discogs']
}

function normalizeColumnName (cell) {
  return cell.normalize('NFKC').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
}

/** Returns the column mapping that rowCells would give as a header. */
export function getHeaderMapping (rowCells) {
  const cells = rowCells.slice(0, MAX_CSV_COLUMN_COUNT)
  const columnNames = cells.map(normalizeColumnName)
  const namesWithoutNotes = cells.map((cell) => normalizeColumnName(cell.replace(HEADER_NOTE_PATTERN, '')))
  const columnMapping = {}
  for (const [field, synonyms] of Object.entries(COLUMN_NAMES_BY_FIELD)) {
    const findColumnIndex = (names) => synonyms.map((synonym) => names.indexOf(synonym)).find((index) => index !== -1)
    const columnIndex = findColumnIndex(columnNames) ?? findColumnIndex(namesWithoutNotes)
    if (columnIndex !== undefined) columnMapping[field] = columnIndex
  }
  return columnMapping
}

/** Returns the first row that names both required columns, else the first that names any two, else null. */
export function findHeaderRow (rows) {
  const candidates = rows.slice(0, MAX_HEADER_ROW_NUMBER).map((row) => ({ row, columnMapping: getHeaderMapping(row.cells) }))
  const header = candidates.find(({ columnMapping }) => hasRequiredColumns(columnMapping)) ??
    candidates.find(({ columnMapping }) => Object.keys(columnMapping).length >= 2)
  return header?.row ?? null
}

export function isDiscogsHeader (cells) {
  return cells.map(normalizeColumnName).includes('releaseid')
}
