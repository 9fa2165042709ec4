// Hangul rules for search. They work on the jamo into which NFD splits a syllable: initial, vowel and optional final.

const FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ'
const INITIALS = 'ㄱㄲㄴㄷㄹㅁㅂㅅㅆㅇㅈㅊㅋㅌㅍㅎ'
const ALL_INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'
const FIRST_CONJOINING_INITIAL = 0x1100

// Each entry is a jamo that takes two keystrokes, followed by those keystrokes: vowels, finals, then lone consonants.
const COMPOUND_JAMO = [
  'ᅪᅩᅡ ᅫᅩᅢ ᅬᅩᅵ ᅯᅮᅥ ᅰᅮᅦ ᅱᅮᅵ ᅴᅳᅵ',
  'ᆪᆨᆺ ᆬᆫᆽ ᆭᆫᇂ ᆰᆯᆨ ᆱᆯᆷ ᆲᆯᆸ ᆳᆯᆺ ᆴᆯᇀ ᆵᆯᇁ ᆶᆯᇂ ᆹᆸᆺ',
  'ㄳㄱㅅ ㄵㄴㅈ ㄶㄴㅎ ㄺㄹㄱ ㄻㄹㅁ ㄼㄹㅂ ㄽㄹㅅ ㄾㄹㅌ ㄿㄹㅍ ㅀㄹㅎ ㅄㅂㅅ'
].flatMap((row) => row.split(' '))

const KEYSTROKES_BY_JAMO = new Map(COMPOUND_JAMO.map((entry) => [entry[0], entry.slice(1)]))
const COMPOUND_JAMO_PATTERN = new RegExp(`[${[...KEYSTROKES_BY_JAMO.keys()].join('')}]`, 'g')
const VOWELS_AND_FINALS_PATTERN = /[\u1160-\u11ff]+/g
const ADJACENT_INITIALS_PATTERN = /[ㄱ-ㅎ]{2}/

/** Splits each two-keystroke jamo, so that 고 is a prefix of 과 and ㅄ is the initials ㅂㅅ. */
export function splitCompoundJamo (text) {
  return text.replace(COMPOUND_JAMO_PATTERN, (jamo) => KEYSTROKES_BY_JAMO.get(jamo))
}

/**
 * Replaces each conjoining initial with its standalone letter. V8 scans a string for the larger byte of a character,
 * which all conjoining initials share, so a search for one would stop at every jamo.
 */
export function detachInitials (text) {
  return text.replace(/[\u1100-\u1112]/g, (initial) => ALL_INITIALS[initial.charCodeAt(0) - FIRST_CONJOINING_INITIAL])
}

/** Reduces each syllable to its initial: 유재하 becomes ㅇㅈㅎ. */
export function getHangulInitials (text) {
  return text.replace(VOWELS_AND_FINALS_PATTERN, '')
}

export function hasHangulInitials (word) {
  return ADJACENT_INITIALS_PATTERN.test(word)
}

/** Returns what else word can mean while it is typed: 유쟇 is 유재ㅎ, and 유ㅈㅎ is the initials ㅇㅈㅎ. */
export function getHangulAlternatives (word) {
  if (hasHangulInitials(word)) return [getHangulInitials(word)]
  const finalIndex = FINALS.indexOf(word.slice(-1))
  return finalIndex === -1 ? [] : [word.slice(0, -1) + INITIALS[finalIndex]]
}
