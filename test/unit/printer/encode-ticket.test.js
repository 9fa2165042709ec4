import fc from 'fast-check'
import { expect, test } from 'vitest'

import { encodeTicket } from '#booth/printer/encode-ticket.js'
import { rasterizeText } from '#booth/printer/rasterize-text.js'
import { getTicketSections } from '#booth/printer/ticket-sections.js'
import { createTranslator } from '#test/unit/device/translations.js'

import { parseTicket } from './parse-ticket.js'

const t = createTranslator()
const CUE = {
  nickname: 'Night Owl',
  title: 'Rumours',
  artist: 'Fleetwood Mac',
  trackPosition: 'A2',
  trackTitle: 'Dreams',
  note: 'For Sam',
  createdAt: new Date(2027, 0, 9, 22, 38).getTime()
}

function createTicketBytes ({ paperWidthMm = 58, shelfLocation = 'B-3', ...cueFields } = {}) {
  const sections = getTicketSections({ t, boothName: 'Side B', cue: { ...CUE, ...cueFields }, shelfLocation })
  return encodeTicket({ sections, paperWidthMm })
}

test('a ticket has the booth, time, nickname, record, track, shelf and note', () => {
  expect(parseTicket(createTicketBytes()).lines).toEqual([
    'Side B', '22:38 Night Owl', 'Rumours', 'Fleetwood Mac', 'A2 Dreams', 'Shelf B-3', 'For Sam'
  ])
})

test('a ticket leaves out an absent track, shelf and note', () => {
  const bytes = createTicketBytes({ trackPosition: null, trackTitle: null, shelfLocation: null, note: null })

  expect(parseTicket(bytes).lines).toEqual(['Side B', '22:38 Night Owl', 'Rumours', 'Fleetwood Mac'])
})

test.each([[58, 32], [80, 42]])('text on %i mm paper wraps at %i columns', (paperWidthMm, columnCount) => {
  const { lines } = parseTicket(createTicketBytes({ paperWidthMm, note: 'x'.repeat(280) }))

  expect(Math.max(...lines.map((line) => line.length))).toBe(columnCount)
})

test.each(['생일 축하해요', '誕生日おめでとう', 'Party 🎉', 'Björk'])('the note %s prints as an image', (note) => {
  const { images } = parseTicket(createTicketBytes({ note }))

  expect(images.slice(-1)).toEqual(rasterizeText({ text: note, scale: 2, widthDots: 384 }))
})

test.each([[58, 384], [80, 512]])('an image on %i mm paper is %i dots wide', (paperWidthMm, widthDots) => {
  const { images } = parseTicket(createTicketBytes({ paperWidthMm, note: '감사합니다' }))

  expect(new Set(images.map((image) => image.bytesPerRow * 8))).toEqual(new Set([widthDots]))
})

test('cut and cash drawer commands in a note print as harmless text', () => {
  const { lines } = parseTicket(createTicketBytes({ note: 'a\x1dV\x00b\x1bp\x00c' }))

  expect(lines.at(-1)).toBe('aVbpc')
})

const anyText = fc.oneof(fc.string({ unit: 'binary-ascii', maxLength: 60 }), fc.string({ unit: 'grapheme', maxLength: 60 }))
const PROPERTY_OPTIONS = { seed: 9100, numRuns: 60 }

test('whatever a guest writes, the ticket has one cut, at its end', () => {
  fc.assert(fc.property(anyText, anyText, (nickname, note) => {
    const { commandNames } = parseTicket(createTicketBytes({ nickname, note }))

    expect(commandNames.indexOf('cut')).toBe(commandNames.length - 1)
  }), PROPERTY_OPTIONS)
})

test('whatever a guest writes, no byte is DLE, which a printer obeys even inside an image', () => {
  fc.assert(fc.property(anyText, anyText, (title, note) => {
    expect(createTicketBytes({ title, note }).includes(0x10)).toBe(false)
  }), PROPERTY_OPTIONS)
})
