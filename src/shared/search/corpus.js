// The search texts of all entries as one string. With no JIT, one native scan of it is several times faster than a
// call for each entry.

const MAX_RECENT_SCAN_COUNT = 64
// Joining more than this share of the entries again takes longer than scanning all of them.
const MAX_NARROWED_SHARE = 1 / 8

function joinEntries ({ entries, entryIndexes, form }) {
  const parts = []
  let length = 0
  const endOffsets = entryIndexes.map((entryIndex) => {
    const { names, tracks } = entries[entryIndex]
    parts.push(names[form], tracks[form])
    length += names[form].length + tracks[form].length
    return length
  })
  return { text: parts.join(''), endOffsets, entryIndexes }
}

/** Each form, 'spaced' or 'compact', is joined when a search first needs it. */
export function createCorpus (entries) {
  return { entries, spaced: null, compact: null, recentScans: [] }
}

/** Typing extends earlier fragments, and a fragment can occur only in the entries in which a part of it occurred. */
function getScanTarget ({ corpus, form, fragment }) {
  const { entries, recentScans } = corpus
  const recentScan = recentScans.find((scan) => scan.form === form && fragment.includes(scan.fragment))
  if (recentScan) return joinEntries({ entries, entryIndexes: recentScan.entryIndexes, form })
  corpus[form] ??= joinEntries({ entries, entryIndexes: [...entries.keys()], form })
  return corpus[form]
}

/** Sets matchFlags for each entry that probe matches. Returns the indexes of all entries that contain its fragment. */
function scanEntries ({ corpus, probe: { form, fragment, isMatchAt }, matchFlags }) {
  const { text, endOffsets, entryIndexes } = getScanTarget({ corpus, form, fragment })
  const containingIndexes = []
  let targetIndex = 0
  let index = text.indexOf(fragment)
  while (index !== -1) {
    while (endOffsets[targetIndex] <= index) targetIndex += 1
    const entryIndex = entryIndexes[targetIndex]
    if (containingIndexes[containingIndexes.length - 1] !== entryIndex) containingIndexes.push(entryIndex)
    if (!matchFlags[entryIndex] && (!isMatchAt || isMatchAt(text, index))) matchFlags[entryIndex] = 1
    index = text.indexOf(fragment, matchFlags[entryIndex] ? endOffsets[targetIndex] : index + 1)
  }
  return containingIndexes
}

/**
 * Returns the entries that match any of probes, in their order. A probe is `{ form, fragment, isMatchAt? }`: it matches
 * where fragment occurs in that form of the text and isMatchAt(text, index), if given, is true.
 */
export function findEntries ({ corpus, probes }) {
  const { entries } = corpus
  const matchFlags = new Uint8Array(entries.length)
  for (const probe of probes) {
    const entryIndexes = scanEntries({ corpus, probe, matchFlags })
    if (entryIndexes.length > entries.length * MAX_NARROWED_SHARE) continue
    corpus.recentScans = [{ form: probe.form, fragment: probe.fragment, entryIndexes }, ...corpus.recentScans.slice(0, MAX_RECENT_SCAN_COUNT - 1)]
  }
  return entries.filter((entry, entryIndex) => matchFlags[entryIndex])
}
