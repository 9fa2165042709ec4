// Scores how well a term matches a search text. 0 is no match.
// These functions run for every record on every keystroke with no JIT, so they take positional parameters and use
// indexed loops: an options object or an iterator for each call doubles the time of a search.

const INFIX_SCORE = 2
const WORD_START_SCORE = 4
const LINE_START_SCORE = 6
const WHOLE_WORD_BONUS = 3
const WHOLE_LINE_SCORE = 12
const ALTERNATIVE_PENALTY = 1

function getPositionScore ({ spaced, compact }, spelling) {
  const isWordStart = spaced.includes(spelling.wordStart)
  const isLineStart = compact.includes(spelling.lineStart)
  if (!isWordStart && !isLineStart) return spelling.mustStartWord ? 0 : INFIX_SCORE
  if (isLineStart && compact.includes(spelling.wholeLine)) return WHOLE_LINE_SCORE
  return (isLineStart ? LINE_START_SCORE : WORD_START_SCORE) + (spaced.includes(spelling.wholeWord) ? WHOLE_WORD_BONUS : 0)
}

/** Scores the first spelling of term that matches. A short spelling matches only at the start of a word. */
export function getExactScore (searchText, { spellings }) {
  for (let index = 0; index < spellings.length; index++) {
    const spelling = spellings[index]
    const score = searchText.compact.includes(spelling.text) ? getPositionScore(searchText, spelling) : 0
    if (score > 0) return spelling.isAlternative ? score - ALTERNATIVE_PENALTY : score
  }
  return 0
}

/** Scores a spelling of term at any position, however short it is. */
export function getInfixScore (searchText, { spellings }) {
  return spellings.some((spelling) => searchText.compact.includes(spelling.text)) ? INFIX_SCORE : 0
}
