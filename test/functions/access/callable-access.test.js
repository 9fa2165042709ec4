// Who gets past the authorization of each callable. A new callable needs a row in ACCESS_TABLE.

import { beforeAll, expect, test } from 'vitest'

import { createCallableClient } from '#dev/functions/local-clients.js'
import { expireLocalEntitlement } from '#dev/functions/local-entitlement.js'
import { addLocalStaff } from '#dev/functions/local-staff.js'
import { CALLABLES } from '#functions/function-registry.js'
import { getErrorCode } from '#shared/error-codes.js'
import { backend, context, createGuestClient } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

// These callables take their booth from the caller's claims. booth-isolation.test.js shows that otherOwner stays in theirs.
const OWNERS = ['owner', 'otherOwner']
const MEMBERS = ['staff', ...OWNERS]
const ACCOUNTS = ['removedStaff', 'downgradedStaff', ...MEMBERS]
const SIGNED_IN = ['guest', 'otherGuest', ...ACCOUNTS]

const ACCESS_TABLE = [
  [SIGNED_IN, ['createCue', 'withdrawCue', 'heartCue', 'sendGuestMessage']],
  [ACCOUNTS, ['createBooth', 'deleteAccount', 'fetchStaffInvites', 'acceptStaffInvite']],
  [MEMBERS, ['createOperatorCue', 'playCue', 'finishCue', 'passCue', 'replyToCue', 'moveCue', 'undoCueAction']],
  [MEMBERS, ['setWindowState', 'endSession', 'sendBoothMessage', 'markThreadRead']],
  [OWNERS, ['setSchedule', 'setGuestMuted', 'setAccentColor', 'setTipUrl', 'inviteStaff', 'removeStaff']],
  [OWNERS, ['addRecord', 'updateRecords', 'deleteRecords', 'searchCatalog', 'lookUpAlbum']],
  [OWNERS, ['createSet', 'renameSet', 'addSetRecords', 'removeSetRecords', 'deleteSet', 'openSet']],
  [OWNERS, ['previewCsv', 'importCsv', 'fetchYoutubePlaylists', 'importPlaylist', 'importShelfRecords']],
  [OWNERS, ['cancelImport', 'resumeImport', 'deleteImport', 'fixImportItem']],
  [OWNERS, ['uploadImage', 'removeImage', 'recognizeShelfPhoto']]
]

const ACCESS_ROWS = ACCESS_TABLE.flatMap(([allowedCallers, functionNames]) => functionNames.map((functionName) => ({ functionName, allowedCallers })))

// Authorization precedes validation, so an authorized caller gets INVALID_INPUT for this and no handler runs.
const INVALID_PAYLOAD = 'not an object'

let clientsByCaller

beforeAll(async () => {
  const [booth, downgradedBooth, otherBooth] = await Promise.all([1, 2, 3].map(() => createTestBooth({ plan: 'pro' })))
  clientsByCaller = {
    signedOut: createCallableClient({ backend, getAuth: () => undefined }),
    guest: createGuestClient(),
    otherGuest: createGuestClient(),
    staff: await addLocalStaff({ backend, ownerClient: booth.ownerClient }),
    removedStaff: await addLocalStaff({ backend, ownerClient: booth.ownerClient }),
    downgradedStaff: await addLocalStaff({ backend, ownerClient: downgradedBooth.ownerClient }),
    owner: booth.ownerClient,
    otherOwner: otherBooth.ownerClient
  }
  await booth.ownerClient.removeStaff({ inviteId: clientsByCaller.removedStaff.inviteId })
  await expireLocalEntitlement({ context, boothId: downgradedBooth.boothId })
})

function getExpectedCode ({ callerName, allowedCallers }) {
  if (callerName === 'signedOut') return 'UNAUTHENTICATED'
  return allowedCallers.includes(callerName) ? 'INVALID_INPUT' : 'PERMISSION_DENIED'
}

test('the table lists every callable once', () => {
  expect(ACCESS_ROWS.map((row) => row.functionName).sort()).toEqual(Object.keys(CALLABLES).sort())
})

test.each(ACCESS_ROWS)('$functionName authorizes only the callers of its row', async ({ functionName, allowedCallers }) => {
  for (const [callerName, client] of Object.entries(clientsByCaller)) {
    const code = await client[functionName](INVALID_PAYLOAD).catch(getErrorCode)

    expect(code, callerName).toBe(getExpectedCode({ callerName, allowedCallers }))
  }
})
