// Converts between a record and the text of its two edit forms. The schemas end in the one that the server uses.

import { z } from 'zod'

import { formatDuration } from '#shared/text/format.js'

import { recordFieldsSchema } from './record.js'

const SECONDS_PER_MINUTE = 60
// A decimal keypad has no colon, so "4.14" is accepted for "4:14".
const DURATION_PATTERN = /^(\d{1,3})(?:[:.,]([0-5]\d))?$/

// Both parsers return null for blank text, and NaN, which the schema rejects, for text of another form.
function parseNumber (text) {
  return text.trim() === '' ? null : Number(text.normalize('NFKC').replace(',', '.'))
}

function parseDuration (text) {
  if (text.trim() === '') return null
  const [, minutes, seconds = 0] = DURATION_PATTERN.exec(text.normalize('NFKC').trim()) ?? []
  return Number(minutes) * SECONDS_PER_MINUTE + Number(seconds)
}

export function formatRecordForm ({ artist, title, year, genre, bpm, shelfLocation, barcode, aliases }) {
  const values = { artist, title, year, genre, bpm, shelfLocation, barcode, aliases: aliases.join('\n') }
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, String(value ?? '')]))
}

export const recordFormSchema = z.preprocess((values) => ({
  ...values,
  year: parseNumber(values.year),
  bpm: parseNumber(values.bpm),
  barcode: values.barcode.trim() || null,
  aliases: values.aliases.split('\n').filter((alias) => alias.trim() !== '')
}), recordFieldsSchema)

export function formatTrackForm (track) {
  return { ...track, durationSec: track.durationSec ? formatDuration(track.durationSec) : '' }
}

export const tracksFormSchema = z.preprocess(
  ({ tracks }) => ({ tracks: tracks.map((track) => ({ ...track, durationSec: parseDuration(track.durationSec) })) }),
  recordFieldsSchema.pick({ tracks: true })
)
