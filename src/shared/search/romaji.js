// Kana rules for search. Kana becomes UPPERCASE romaji while all other text is lowercase, so the loose spelling
// rules of romaji never apply to English: "tokyo" finds とうきょう, and "moon" does not find Monk.

import { toRomaji } from 'wanakana'

const KANA_RUN_PATTERN = /[ぁ-ゖ][ぁ-ゖー]*|[ァ-ヺ][ァ-ヺー]*/g
const SYLLABLE_PATTERN = /[っッ]*[^っッ][ゃゅょャュョぁぃぅぇぉァィゥェォ]?ー*|[っッ]+/g
const SYLLABLE_PARTS_PATTERN = /^(.+?)([ぁぃぅぇぉァィゥェォ]?)(ー*)$/
// A letter or a pair of consonants that romaji does not have.
const NON_ROMAJI_PATTERN = /[LQX]|C[^CH]|(?!(.)\1|N|.Y|[SC]H|T[SC]|M[BP])[B-DF-HJ-NP-TV-Z]{2}/

// Long vowels, the particle を, and the Kunrei and traditional Hepburn spellings.
const SIMPLIFIED_SPELLINGS = {
  AA: 'A', II: 'I', UU: 'U', EE: 'E', OO: 'O', OU: 'O', WO: 'O', SI: 'SHI', TI: 'CHI', TU: 'TSU', ZI: 'JI', SY: 'SH', TY: 'CH', ZY: 'J', MB: 'NB', MP: 'NP'
}
const SIMPLIFIED_PATTERN = new RegExp(Object.keys(SIMPLIFIED_SPELLINGS).join('|'), 'g')

// toRomaji is too slow to run on a whole crate, and there are only a few hundred distinct syllables.
const romajiBySyllable = new Map()

// toRomaji reads ファ as "fua". A small vowel replaces the vowel before it, and ー repeats it.
function convertSyllable (syllable) {
  const [, kana, smallVowel, longMarks] = syllable.match(SYLLABLE_PARTS_PATTERN)
  const baseRomaji = toRomaji(kana).replace(/[^a-z]/g, '')
  const romaji = smallVowel ? (baseRomaji.slice(0, -1) || 'w') + toRomaji(smallVowel) : baseRomaji
  return (longMarks ? romaji + romaji.slice(-1) : romaji).toUpperCase()
}

function getSyllableRomaji (syllable) {
  if (!romajiBySyllable.has(syllable)) romajiBySyllable.set(syllable, convertSyllable(syllable))
  return romajiBySyllable.get(syllable)
}

/** Replaces each run of hiragana or katakana with one word of uppercase romaji. */
export function romanizeKana (text) {
  return text.replace(KANA_RUN_PATTERN, (run) => ` ${run.replace(SYLLABLE_PATTERN, getSyllableRomaji)} `)
}

/** Reduces the ways to spell one sound to a single way: TOUKYOU and TOOKYOO become TOKYO. */
export function simplifyRomaji (text) {
  return text.replace(SIMPLIFIED_PATTERN, (spelling) => SIMPLIFIED_SPELLINGS[spelling])
}

// The last kana typed may be the first half of a syllable: き of きょ, し of しゃ, フ of ファ.
function getUnfinishedRomaji (word) {
  return word.replace(/(SH|CH|J)I$|(F|V)U$/, '$1$2').replace(/([KGNHBPMR])I$/, '$1Y').replace(/([TD])E$/, '$1I')
}

/** Returns the spellings under which word, typed in kana or in Latin letters, appears in the other script. */
export function getRomajiAlternatives (word) {
  const romaji = word.replace(/[a-z]+/g, (letters) => letters.toUpperCase())
  const kanaSpellings = [romaji, simplifyRomaji(romaji)]
  const isTypedInKana = /[A-Z]/.test(word)
  if (isTypedInKana) return [...kanaSpellings, ...kanaSpellings.map((spelling) => spelling.toLowerCase()), getUnfinishedRomaji(word)]
  return NON_ROMAJI_PATTERN.test(romaji) ? [] : kanaSpellings
}
