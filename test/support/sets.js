import { randomUUID } from 'node:crypto'

import { addRecordsToSet } from '#functions/crate/save-set.js'

import { context } from './backend.js'

/** Creates a set under the plan's limit, and returns its id. */
export async function createTestSet ({ boothId, name = 'City Pop', recordIds = [] }) {
  const setId = randomUUID()
  await addRecordsToSet({ context, boothId, setId, name, origin: 'manual', recordIds })
  return setId
}
