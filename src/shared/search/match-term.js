// Scores how well a term matches a search text. 0 is no match.
// These functions run for every record on every keystroke with no JIT, so they take positional parameters and use
// indexed loops: an options object or an iterator for each call doubles the time of a search.

const INFIX_SCORE = 2
const WORD_START_SCORE = 4
const LINE_START_SCORE = 6
const WHOLE_WORD_BONUS = 3
const WHOLE_LINE_SCORE = 12
const ALTERNATIVE_PENALTY = 1

// Only the first word that starts with the spelling is examined, which saves two more scans of the text.
function getSpellingScore ({ spaced, compact }, spelling) {
  if (!compact.includes(spelling.text)) return 0
  if (spelling.canSpanWords && compact.includes(spelling.wholeLine)) return WHOLE_LINE_SCORE
  const index = spaced.indexOf(spelling.wordStart)
  if (index !== -1) {
    const startScore = spaced[index - 1] === '\n' ? LINE_START_SCORE : WORD_START_SCORE
    return spaced[index + spelling.wordStart.length] === ' ' ? startScore + WHOLE_WORD_BONUS : startScore
  }
  if (spelling.canSpanWords && compact.includes(spelling.lineStart)) return LINE_START_SCORE
  return spelling.mustStartWord ? 0 : INFIX_SCORE
}

/** Scores the first spelling of term that matches. A short spelling matches only at the start of a word. */
export function getExactScore (searchText, { spellings }) {
  for (let index = 0; index < spellings.length; index++) {
    const score = getSpellingScore(searchText, spellings[index])
    if (score > 0) return spellings[index].isAlternative ? score - ALTERNATIVE_PENALTY : score
  }
  return 0
}

/** Scores a spelling of term at any position, however short it is. */
export function getInfixScore (searchText, { spellings }) {
  return spellings.some((spelling) => searchText.compact.includes(spelling.text)) ? INFIX_SCORE : 0
}

/** Returns the condition, as findCandidates takes it, that every text with an exact score meets. */
export function getExactCondition ({ spellings }) {
  return spellings.flatMap(({ text, mustStartWord, wordStart, lineStart }) => mustStartWord ? [[wordStart], [lineStart]] : [[text]])
}

/** Returns the condition that every text with an infix score meets. */
export function getInfixCondition ({ spellings }) {
  return spellings.map(({ text }) => [text])
}
