// Sets in a known state.

import { randomUUID } from 'node:crypto'

/** Creates a set of recordIds and opens it to guests. Returns its id. */
export async function openNewSet ({ ownerClient, recordIds }) {
  const setId = randomUUID()
  await ownerClient.createSet({ operationId: randomUUID(), setId, name: 'Tonight' })
  if (recordIds.length > 0) await ownerClient.addSetRecords({ operationId: randomUUID(), setId, recordIds })
  await ownerClient.openSet({ setId })
  return setId
}
