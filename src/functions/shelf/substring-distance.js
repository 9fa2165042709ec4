/** Returns the fewest insertions, deletions and substitutions that turn pattern into some substring of text. */
export function getSubstringDistance ({ pattern, text }) {
  let distances = Array(text.length + 1).fill(0)
  for (let patternIndex = 0; patternIndex < pattern.length; patternIndex++) {
    const nextDistances = [patternIndex + 1]
    for (let textIndex = 0; textIndex < text.length; textIndex++) {
      const substitutionCost = pattern[patternIndex] === text[textIndex] ? 0 : 1
      nextDistances.push(Math.min(distances[textIndex] + substitutionCost, distances[textIndex + 1] + 1, nextDistances[textIndex] + 1))
    }
    distances = nextDistances
  }
  return Math.min(...distances)
}
