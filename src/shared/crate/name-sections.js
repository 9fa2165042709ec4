// The alphabetical section of a name, and the order of the scripts in each language.

import { getChoseong } from 'es-hangul'
import { toHiragana } from 'wanakana'

const LATIN_LABELS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']
const HANGUL_LABELS = [...'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ']
const KANA_LABELS = [...'あかさたなはまやらわ']
const HAN_LABEL = '漢'
const OTHER_LABEL = '#'

const LABELS_BY_LANGUAGE = {
  en: [...LATIN_LABELS, ...HANGUL_LABELS, ...KANA_LABELS, HAN_LABEL, OTHER_LABEL],
  ko: [...HANGUL_LABELS, ...LATIN_LABELS, ...KANA_LABELS, HAN_LABEL, OTHER_LABEL],
  ja: [...KANA_LABELS, HAN_LABEL, ...LATIN_LABELS, ...HANGUL_LABELS, OTHER_LABEL]
}

// Both label lists are in code point order, and a label stands for every character up to the next one.
function getRangeLabel (labels, character) {
  return labels.filter((label) => label <= character).at(-1) ?? labels[0]
}

function getInitialLabel (initial) {
  if (/[a-z]/.test(initial)) return initial.toUpperCase()
  if (/[가-힣]/.test(initial)) return getRangeLabel(HANGUL_LABELS, getChoseong(initial))
  if (/[ゔヴ]/.test(initial)) return KANA_LABELS[0]
  if (/[ぁ-んァ-ン]/.test(initial)) return getRangeLabel(KANA_LABELS, toHiragana(initial))
  return /[\u3400-\u9fff]/.test(initial) ? HAN_LABEL : OTHER_LABEL
}

/** Returns `{ label, rank }` for a name in the form that normalizeName returns. */
export function getNameSection ({ name, language }) {
  const label = getInitialLabel(name.charAt(0))
  return { label, rank: LABELS_BY_LANGUAGE[language].indexOf(label) }
}
