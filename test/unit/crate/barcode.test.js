import fc from 'fast-check'
import { expect, test } from 'vitest'

import { parseBarcode } from '#shared/crate/barcode.js'

import { PROPERTY_OPTIONS } from './support.js'

const DIGITS = [...'0123456789']
const upcPayloadArbitrary = fc.stringMatching(/^[1-9]\d{10}$/)

function getValidUpcs (payload) {
  return DIGITS.map((checkDigit) => payload + checkDigit).filter(parseBarcode)
}

test.each([
  ['4006381333931', '4006381333931'],
  ['036000291452', '0036000291452'],
  ['00036000291452', '0036000291452'],
  [' 0 36000-29145 2 ', '0036000291452'],
  ['４００６３８１３３３９３１', '4006381333931']
])('parseBarcode parses %j as %s', (text, expectedBarcode) => {
  expect(parseBarcode(text)).toBe(expectedBarcode)
})

test.each(['', '4006381333932', '36000291452', '000000000000', 'BST 84003', '14006381333931'])('parseBarcode returns null for %j', (text) => {
  expect(parseBarcode(text)).toBeNull()
})

test('exactly one check digit completes any UPC-A payload', () => {
  fc.assert(fc.property(upcPayloadArbitrary, (payload) => {
    expect(getValidUpcs(payload)).toHaveLength(1)
  }), PROPERTY_OPTIONS)
})

test('the UPC-A and EAN-13 forms of any barcode parse alike', () => {
  fc.assert(fc.property(upcPayloadArbitrary, (payload) => {
    const [upc] = getValidUpcs(payload)
    expect(parseBarcode(`0${upc}`)).toBe(parseBarcode(upc))
  }), PROPERTY_OPTIONS)
})

test('parseBarcode returns 13 digits or null for any text', () => {
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d -]{12,16}$/)), (text) => {
    expect(String(parseBarcode(text))).toMatch(/^(\d{13}|null)$/)
  }), PROPERTY_OPTIONS)
})
