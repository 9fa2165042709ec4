// The real adapters cannot load without a phone, so both adapter tables are read from their source.

import { readFile } from 'node:fs/promises'

import { parseAsync } from '@babel/core'
import { expect, test } from 'vitest'

async function fetchReturnedProperties (path) {
  const { program } = await parseAsync(await readFile(path, 'utf8'), { configFile: false })
  const factory = program.body.find((node) => node.type === 'ExportNamedDeclaration').declaration
  return factory.body.body.find((node) => node.type === 'ReturnStatement').argument.properties
}

const getNames = (properties) => properties.map((property) => property.key.name)
const realProperties = await fetchReturnedProperties('src/booth/adapters/create-phone-adapters.js')

test('every fake adapter has a real counterpart', async () => {
  const fakeNames = getNames(await fetchReturnedProperties('dev/booth/create-fake-adapters.js'))

  expect(new Set(getNames(realProperties))).toEqual(new Set([...fakeNames, 'storage']))
})

test('only the two interfaces with no vendor are null in production', () => {
  expect(getNames(realProperties.filter((property) => property.value.type === 'NullLiteral'))).toEqual(['billing', 'push'])
})
