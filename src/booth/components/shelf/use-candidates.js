// The owner's decisions about the candidates of one photo.

import { useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { selectDuplicateRecordId } from '#booth/store/catalog.js'

function selectCandidateStatus (state, { album, isConfirmed }) {
  if (!album) return 'unmatched'
  if (selectDuplicateRecordId(state, album)) return 'inCrate'
  return isConfirmed ? 'confirmed' : 'suggested'
}

/**
 * Returns the server's candidates with `number`, the owner's `album` where they chose one, and `status`: 'unmatched',
 * 'inCrate', 'suggested' or 'confirmed'. None is confirmed until the owner says so.
 */
export function useCandidates (recognizedCandidates) {
  const [decisionsByNumber, setDecisionsByNumber] = useState({})
  const decidedCandidates = recognizedCandidates.map((candidate, index) => ({ ...candidate, number: index + 1, ...decisionsByNumber[index + 1] }))
  const statuses = useSelector((state) => decidedCandidates.map((candidate) => selectCandidateStatus(state, candidate)), shallowEqual)
  const candidates = decidedCandidates.map((candidate, index) => ({ ...candidate, status: statuses[index] }))

  /** changedCandidates are `{ number, album }`. */
  function setConfirmed (changedCandidates, isConfirmed) {
    const decisions = changedCandidates.map(({ number, album }) => [number, { album, isConfirmed }])
    setDecisionsByNumber((current) => ({ ...current, ...Object.fromEntries(decisions) }))
  }

  return { candidates, setConfirmed }
}
