// The owner's decisions about the candidates of one photo.

import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectRecordIdsByKey } from '#booth/store/catalog.js'
import { getRecordKey } from '#shared/crate/record-key.js'

/**
 * Returns the server's candidates with `number`, the owner's `album` where they chose one, and `status`: 'unmatched',
 * 'inCrate', 'suggested' or 'confirmed'. None is confirmed until the owner says so.
 */
export function useCandidates (recognizedCandidates) {
  const recordIdsByKey = useSelector(selectRecordIdsByKey)
  const [decisionsByNumber, setDecisionsByNumber] = useState({})

  function getStatus ({ album, isConfirmed }) {
    if (!album) return 'unmatched'
    if (recordIdsByKey.has(getRecordKey(album))) return 'inCrate'
    return isConfirmed ? 'confirmed' : 'suggested'
  }

  const candidates = recognizedCandidates.map((recognizedCandidate, index) => {
    const candidate = { ...recognizedCandidate, number: index + 1, ...decisionsByNumber[index + 1] }
    return { ...candidate, status: getStatus(candidate) }
  })

  /** changedCandidates are `{ number, album }`. */
  function setConfirmed (changedCandidates, isConfirmed) {
    const decisions = changedCandidates.map(({ number, album }) => [number, { album, isConfirmed }])
    setDecisionsByNumber((current) => ({ ...current, ...Object.fromEntries(decisions) }))
  }

  return { candidates, setConfirmed }
}
