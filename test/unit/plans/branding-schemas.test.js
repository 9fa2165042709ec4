import { expect, test } from 'vitest'

import { accentColorSchema, tipUrlSchema } from '#shared/schemas/booth.js'

test.each(['#2cc5c9', '2CC5C9', ' #2CC5c9 '])('accentColorSchema parses %j to lowercase #rrggbb', (text) => {
  expect(accentColorSchema.parse(text)).toBe('#2cc5c9')
})

test.each(['', 'teal', '#2cc', '#2cc5c9ff', '#2cc5c9;color:red'])('accentColorSchema rejects %j', (text) => {
  expect(accentColorSchema.safeParse(text).success).toBe(false)
})

test.each(['https://pay.example', 'https://pay.example/@side-b?amount=5', 'https://pay.example/사이드비'])('tipUrlSchema accepts %s', (url) => {
  expect(tipUrlSchema.parse(url)).toBe(url)
})

test.each([
  ['plain HTTP', 'http://pay.example'],
  ['a script', 'javascript:alert(1)'],
  ['no scheme', 'pay.example/side-b'],
  ['no host', 'https://'],
  ['user info', 'https://bank.example@other.example'],
  ['a space', 'https://pay.example/side b'],
  ['over 500 characters', `https://pay.example/${'a'.repeat(500)}`]
])('tipUrlSchema rejects a URL with %s', (description, url) => {
  expect(tipUrlSchema.safeParse(url).success).toBe(false)
})
