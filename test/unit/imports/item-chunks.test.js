import { expect, test } from 'vitest'

import { splitItems } from '#functions/imports/item-chunks.js'

function getChunkSizes ({ itemCount, title }) {
  return splitItems({ items: Array(itemCount).fill({ title }), maxItemCount: 500 }).map((chunk) => chunk.length)
}

test('splitItems starts a new chunk after maxItemCount items', () => {
  expect(getChunkSizes({ itemCount: 1200, title: 'Aja' })).toEqual([500, 500, 200])
})

test('splitItems starts a new chunk before long items outgrow a document', () => {
  expect(getChunkSizes({ itemCount: 100, title: '한'.repeat(3000) })).toEqual([44, 44, 12])
})

test('splitItems refuses items that do not fit in one commit', () => {
  expect(() => getChunkSizes({ itemCount: 1000, title: '한'.repeat(3000) })).toThrow(expect.objectContaining({ details: { code: 'FILE_TOO_LARGE' } }))
})
