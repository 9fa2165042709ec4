import { useSelector } from 'react-redux'

import { selectRecordById } from '#booth/store/crate.js'

/** Returns cue with the current fields of its record. A cue's own copy dates from its creation, and outlasts a deletion. */
export function useCueWithRecord (cue) {
  const record = useSelector((state) => selectRecordById(state, cue?.recordId))
  if (!record) return cue

  const { title, artist, coverUrl, bpm, shelfLocation } = record
  return { ...cue, title, artist, coverUrl, bpm, shelfLocation }
}
