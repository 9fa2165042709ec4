import { randomUUID } from 'node:crypto'

import { createLocalAccountClient } from './local-clients.js'

/** Creates an account that joins the Pro venue of ownerClient as staff. Returns its client, which also has `inviteId`. */
export async function addLocalStaff ({ backend, ownerClient, email }) {
  const staffClient = await createLocalAccountClient({ backend, email })
  const inviteId = randomUUID()
  await ownerClient.inviteStaff({ inviteId, email: staffClient.email })

  const { invites } = await staffClient.fetchStaffInvites()
  await staffClient.acceptStaffInvite(invites.find((invite) => invite.inviteId === inviteId))
  await staffClient.refreshToken()
  return { ...staffClient, inviteId }
}
