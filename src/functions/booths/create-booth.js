// Creates the caller's booth and makes them its owner.

import { randomInt } from 'node:crypto'

import { fetchDocument } from '#functions/common/documents.js'
import { BOOTH_SCHEMA_VERSION, getBoothPath } from '#shared/documents/paths.js'
import { DEFAULT_ACCENT_COLOR } from '#shared/theme/tokens.js'

import { assertUserExists, createAccountHasBoothError, getAccountRef } from './accounts.js'

// Without the look-alikes 0, 1, i, l and o, since the address is also printed for typing.
const QR_SLUG_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz'
const QR_SLUG_LENGTH = 12

function createQrSlug () {
  return Array.from({ length: QR_SLUG_LENGTH }, () => QR_SLUG_ALPHABET[randomInt(QR_SLUG_ALPHABET.length)]).join('')
}

function createBoothDocument ({ input, ownerId, nowMs }) {
  return {
    ...input,
    schemaVersion: BOOTH_SCHEMA_VERSION,
    ownerId,
    plan: 'free',
    proSource: null,
    accentColor: DEFAULT_ACCENT_COLOR,
    tipUrl: null,
    windowState: 'closed',
    windowOverride: null,
    schedule: null,
    nextScheduleEdgeAt: null,
    capPerGuest: null,
    isNoRepeatsEnabled: false,
    isQuietRoom: false,
    activeSetId: null,
    activeSessionId: null,
    lastPlayedSessionId: null,
    qrSlug: createQrSlug(),
    createdAt: new Date(nowMs)
  }
}

/** A retry returns the booth that the first call created. */
export async function createBooth ({ context, caller, input }) {
  const { firestore, auth } = context
  const accountRef = getAccountRef({ context, uid: caller.uid })
  await assertUserExists({ context, uid: caller.uid })

  const boothId = await firestore.runTransaction(async (transaction) => {
    const account = await fetchDocument(transaction, accountRef)
    if (account?.role === 'owner') return account.boothId
    if (account) throw createAccountHasBoothError(account)

    const boothRef = firestore.collection('booths').doc()
    transaction.create(boothRef, createBoothDocument({ input, ownerId: caller.uid, nowMs: context.getNowMs() }))
    transaction.create(accountRef, { boothId: boothRef.id, role: 'owner' })
    transaction.create(firestore.doc(getBoothPath(boothRef.id, 'staffMembers', caller.uid)), {
      boothId: boothRef.id, userId: caller.uid, role: 'owner', invitedEmail: caller.email, status: 'active'
    })
    return boothRef.id
  })

  await auth.setCustomUserClaims(caller.uid, { boothId, role: 'owner' })
  return { boothId }
}
