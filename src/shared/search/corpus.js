// The search texts of all entries as one string. With no JIT, one native scan of it is several times faster than a
// call for each entry.

function joinEntries ({ entries, form }) {
  const parts = []
  let length = 0
  const endOffsets = entries.map(({ names, tracks }) => {
    parts.push(names[form], tracks[form])
    length += names[form].length + tracks[form].length
    return length
  })
  return { text: parts.join(''), endOffsets }
}

/** Each form, 'spaced' or 'compact', is joined when a search first needs it. */
export function createCorpus (entries) {
  return { entries, spaced: null, compact: null }
}

/**
 * Returns the entries that match any of probes, in their order. A probe is `{ form, fragment, isMatchAt? }`: it matches
 * where fragment occurs in that form of the text and isMatchAt(text, index), if given, is true.
 */
export function findEntries ({ corpus, probes }) {
  const { entries } = corpus
  const matchFlags = new Uint8Array(entries.length)
  for (const { form, fragment, isMatchAt } of probes) {
    corpus[form] ??= joinEntries({ entries, form })
    const { text, endOffsets } = corpus[form]
    let entryIndex = 0
    let index = text.indexOf(fragment)
    while (index !== -1) {
      while (endOffsets[entryIndex] <= index) entryIndex += 1
      if (!matchFlags[entryIndex] && (!isMatchAt || isMatchAt(text, index))) matchFlags[entryIndex] = 1
      index = text.indexOf(fragment, matchFlags[entryIndex] ? endOffsets[entryIndex] : index + 1)
    }
  }
  return entries.filter((entry, entryIndex) => matchFlags[entryIndex])
}
