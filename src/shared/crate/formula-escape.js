// Keeps a CSV cell from being evaluated by a spreadsheet. Japanese Excel also evaluates the full-width signs.

// Leading apostrophes are part of the pattern, so that a value such as '=A survives an escape and an unescape.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/

export function escapeFormula (text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text
}

export function unescapeFormula (text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text
}
