import { expect, test } from 'vitest'

import {
  accountRestored, accountSlice, boothChanged, membershipChanged, revocationAcknowledged, selectAccountStatus, selectBooth,
  userChanged
} from '#booth/store/account.js'

const PRO_VENUE = { id: 'booth-1', type: 'venue', plan: 'pro' }
const FREE_VENUE = { ...PRO_VENUE, plan: 'free' }
const OWNER = { uid: 'owner', boothId: 'booth-1', role: 'owner' }
const STAFF = { uid: 'staff', boothId: 'booth-1', role: 'staff' }
const STAFF_WITHOUT_CLAIMS = { uid: 'staff', boothId: null, role: null }

const restoreOwner = accountRestored({ user: OWNER, booth: PRO_VENUE })
const restoreStaff = accountRestored({ user: STAFF, booth: PRO_VENUE })
const removeStaff = membershipChanged({ status: 'removed' })

test.each([
  ['loading', 'nothing is stored and Auth has not answered', [accountRestored(null)]],
  ['signedOut', 'Auth has no user', [accountRestored(null), userChanged(null)]],
  ['signedOut', 'Auth no longer has the stored user', [restoreOwner, userChanged(null)]],
  ['ready', 'only the stored account is known', [restoreOwner]],
  ['ready', 'the token of the stored user is refreshed', [restoreOwner, userChanged(OWNER)]],
  ['loading', 'another user signs in and their booth is not yet known', [restoreOwner, userChanged(STAFF)]],
  ['noBooth', 'a new user has no claims', [accountRestored(null), userChanged(STAFF_WITHOUT_CLAIMS)]],
  ['ready', 'the booth of an owner is downgraded', [restoreOwner, boothChanged(FREE_VENUE)]],
  ['suspended', 'the booth of staff is downgraded', [restoreStaff, boothChanged(FREE_VENUE)]],
  ['ready', 'the booth of suspended staff returns to Pro', [restoreStaff, boothChanged(FREE_VENUE), boothChanged(PRO_VENUE)]],
  ['revoked', 'the membership is removed', [restoreStaff, removeStaff]],
  ['revoked', 'the claims were cleared while the app was closed', [restoreStaff, userChanged(STAFF_WITHOUT_CLAIMS)]],
  ['revoked', 'a removal is acknowledged while the token has its claims', [restoreStaff, removeStaff, revocationAcknowledged()]],
  ['noBooth', 'a removal is acknowledged', [restoreStaff, removeStaff, userChanged(STAFF_WITHOUT_CLAIMS), revocationAcknowledged()]],
  ['revoked', 'the booth is deleted before the membership', [restoreStaff, boothChanged(null), membershipChanged({ status: 'active' })]],
  ['deleting', 'the booth of an owner is deleted', [restoreOwner, boothChanged(null)]]
])('the account status is %s when %s', (expectedStatus, description, actions) => {
  const account = actions.reduce(accountSlice.reducer, accountSlice.getInitialState())

  expect(selectAccountStatus({ account })).toBe(expectedStatus)
})

test('a booth snapshot that arrives after a sign-out is not kept', () => {
  const account = [restoreOwner, userChanged(null), boothChanged(PRO_VENUE)].reduce(accountSlice.reducer, accountSlice.getInitialState())

  expect(selectBooth({ account })).toBeNull()
})
