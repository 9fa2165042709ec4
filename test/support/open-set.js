import { createTestSet } from './sets.js'

/** Creates a set of recordIds in booth and opens it to guests. Returns its id. */
export async function openNewSet ({ booth, recordIds }) {
  const setId = await createTestSet({ boothId: booth.boothId, recordIds })
  await booth.ownerClient.openSet({ setId })
  return setId
}
