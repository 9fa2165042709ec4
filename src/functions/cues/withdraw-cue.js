// A guest takes back their own waiting cue, which then counts toward no cap, statistic or badge.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocument } from '#functions/common/documents.js'
import { runBoothTransaction } from '#functions/sessions/booth-transaction.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { assertCueExists, assertCueStatus } from './cue-assertions.js'
import { cancelWaitingCue } from './queue.js'

export function withdrawCue ({ context, caller, input }) {
  const { boothId, cueId } = input
  return runBoothTransaction({ context, boothId }, async (scope) => {
    const { transaction, refs } = scope
    const cue = await fetchDocument(transaction, refs.cues.doc(cueId))
    assertCueExists({ cue, cueId })
    if (cue.guestId !== caller.uid) {
      throw createCodedError({ code: ERROR_CODES.PERMISSION_DENIED, message: `cueId=${cueId} does not belong to uid=${caller.uid}` })
    }
    if (cue.status === 'withdrawn') return
    assertCueStatus({ cue, expectedStatuses: ['waiting'] })

    const cueCount = FieldValue.increment(-1)
    cancelWaitingCue({ scope, cue, cueChanges: { status: 'withdrawn' }, guestChanges: { cueCount } })
    transaction.update(refs.recordStats.doc(cue.recordId), { cueCount })
  })
}
