import { expect, test } from 'vitest'

import { formatPrinterAddress, parsePrinterAddress } from '#booth/printer/printer-address.js'

test.each([
  [' 192.168.1.50 ', { host: '192.168.1.50', port: 9100 }],
  ['192.168.1.50:9101', { host: '192.168.1.50', port: 9101 }],
  ['１９２．１６８．１．５０', { host: '192.168.1.50', port: 9100 }],
  ['bar-printer.local', { host: 'bar-printer.local', port: 9100 }]
])('parsePrinterAddress accepts "%s"', (text, expected) => {
  expect(parsePrinterAddress(text)).toEqual(expected)
})

test.each([
  '', '192.168.1', '192.168.1.256', '192.168.1.50:0', '192.168.1.50:70000', 'http://192.168.1.50', 'bar printer'
])('parsePrinterAddress rejects "%s"', (text) => {
  expect(parsePrinterAddress(text)).toBeNull()
})

test.each(['192.168.1.50', '192.168.1.50:9101'])('formatPrinterAddress restores "%s"', (text) => {
  expect(formatPrinterAddress(parsePrinterAddress(text))).toBe(text)
})
