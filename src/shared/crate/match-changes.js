// What choosing another catalog match would change in a record. The owner accepts or declines each change.

const FIELDS_BY_CHANGE = {
  name: ['artist', 'title'],
  cover: ['coverUrl'],
  year: ['year'],
  genre: ['genre'],
  tracks: ['tracks'],
  bpm: ['bpm'],
  aliases: ['aliases']
}

// These always follow the match, so that nothing links to the previous one.
const EMPTY_SOURCE_FIELDS = { appleAlbumId: null, appleStorefront: null, deezerAlbumId: null, discogsId: null, sourceLinks: [] }
// Firestore does not keep the order of a track's keys, and JSON.stringify writes listed keys in the list's order.
const TRACK_FIELDS = ['position', 'title', 'durationSec', 'previewUrl', 'deezerTrackId']

export function isEmptyField (value) {
  return value === null || value?.length === 0
}

/** Returns a text that is equal for equal values of a record field. */
export function serializeField (value) {
  return JSON.stringify(value, TRACK_FIELDS)
}

function isFieldChanged ({ record, album, field }) {
  return field in album && serializeField(record[field]) !== serializeField(album[field])
}

/** The owner's own names and cover photo, and a value that the match would only erase, stay unless they opt in. */
function isChangeSuggested ({ record, album, name }) {
  const isCoverPhoto = name === 'cover' && Boolean(record.coverUrl?.startsWith('/'))
  const dropsAlias = name === 'aliases' && record.aliases.some((alias) => !album.aliases.includes(alias))
  return name !== 'name' && !isCoverPhoto && !dropsAlias && !isEmptyField(album[FIELDS_BY_CHANGE[name][0]])
}

/** Returns `[{ name, isSuggested }]` for each part of record that differs in album. */
export function getMatchChanges ({ record, album }) {
  return Object.keys(FIELDS_BY_CHANGE)
    .filter((name) => FIELDS_BY_CHANGE[name].some((field) => isFieldChanged({ record, album, field })))
    .map((name) => ({ name, isSuggested: isChangeSuggested({ record, album, name }) }))
}

/** Returns the record fields that link a record to album and apply the changes in changeNames. */
export function getMatchFields ({ album, changeNames }) {
  const values = { ...EMPTY_SOURCE_FIELDS, ...album }
  const fields = [...Object.keys(EMPTY_SOURCE_FIELDS), ...changeNames.flatMap((name) => FIELDS_BY_CHANGE[name])]
  return { ...Object.fromEntries(fields.map((field) => [field, values[field]])), enrichmentStatus: 'matched' }
}
