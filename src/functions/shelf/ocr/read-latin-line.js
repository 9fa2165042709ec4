// Reads one line with the PP-OCRv4 recognition model, which knows Latin letters and Han characters.

import { cropBox } from './bitmap.js'
import { getAspectRatio, reverseBox } from './box-geometry.js'
import { extractInk } from './extract-ink.js'
import { fetchAlphabet, runModel } from './models.js'

const INPUT_HEIGHT = 48
const ORIENTATION_INPUT_WIDTH = 192
const ORIENTATION_SAMPLE_ASPECT_RATIO = 7

// Generous widths of a character with its share of the spaces, as ratios to the thickness of its box.
const LETTER_WIDTH_RATIO = 0.9
// Understated, so that a fair reading by Tesseract wins: this model writes kanji in their simplified Chinese forms.
const HAN_WIDTH_RATIO = 0.65
// The model reads a blurred letter as a symbol such as #, where its second choice is often right.
const NAME_CHARACTER_PATTERN = /[\p{Script=Latin}\p{Script=Han}\d &'’.,:!?()/·-]/u
// It also prefers no character to a doubtful one, and a wrong letter harms a search no more than a missing one.
const BLANK_WEIGHT = 0.25
// The model was trained on Chinese and rarely ranks a space first, though it gives one some probability between words.
const MIN_SPACE_PROBABILITY = 0.03

function getBestClass ({ probabilities, alphabet }) {
  let [bestClass, bestProbability] = [0, probabilities[0] * BLANK_WEIGHT]
  for (let index = 1; index < probabilities.length; index++) {
    if (probabilities[index] > bestProbability && NAME_CHARACTER_PATTERN.test(alphabet[index])) [bestClass, bestProbability] = [index, probabilities[index]]
  }
  return bestClass
}

/** Greedy CTC decoding: the best class of each step, without blanks and repeats. */
function decodeOutput ({ output: { data, dims: [, stepCount, classCount] }, alphabet }) {
  const confidences = []
  let text = ''
  let previousClass = 0
  for (let step = 0; step < stepCount; step++) {
    const probabilities = data.subarray(step * classCount, (step + 1) * classCount)
    const bestClass = getBestClass({ probabilities, alphabet })
    if (bestClass === 0 || alphabet[bestClass] === ' ') {
      if (probabilities[classCount - 1] >= MIN_SPACE_PROBABILITY) text += ' '
    } else if (bestClass !== previousClass) {
      text += alphabet[bestClass]
      confidences.push(probabilities[bestClass])
    }
    previousClass = bestClass
  }
  return { text: text.replace(/ +/g, ' ').trim(), confidence: confidences.reduce((sum, value) => sum + value, 0) / (confidences.length || 1) }
}

/** Returns `{ box, text, score }`. The model's time is proportional to squeezeRatio, by which the line is condensed. */
export async function readLatinLine ({ photo, box, squeezeRatio }) {
  const width = Math.max(INPUT_HEIGHT, Math.round(squeezeRatio * INPUT_HEIGHT * getAspectRatio(box)))
  const output = await runModel({ modelName: 'recognition', bitmap: cropBox({ photo, box, width, height: INPUT_HEIGHT }) })
  const { text, confidence } = decodeOutput({ output, alphabet: await fetchAlphabet() })
  // The model skips the characters that it does not know, so a confident reading may still cover little of the line.
  const textLength = LETTER_WIDTH_RATIO * (text.match(/[\p{Script=Latin}\d]/gu)?.length ?? 0) + HAN_WIDTH_RATIO * (text.match(/\p{Script=Han}/gu)?.length ?? 0)
  return { box, text, score: confidence * Math.min(1, textLength / getAspectRatio(box)) }
}

async function classifyOrientation ({ photo, box }) {
  const sampleBox = { ...box, length: Math.min(box.length, ORIENTATION_SAMPLE_ASPECT_RATIO * box.thickness) }
  const bitmap = extractInk(cropBox({ photo, box: sampleBox, width: ORIENTATION_INPUT_WIDTH, height: INPUT_HEIGHT }))
  const { data: [, upsideDownProbability] } = await runModel({ modelName: 'orientation', bitmap })
  return upsideDownProbability
}

/** Returns the probability that the text runs against box. Both directions are classified, which cancels the model's bias. */
export async function estimateReversal ({ photo, box }) {
  return (await classifyOrientation({ photo, box }) + 1 - await classifyOrientation({ photo, box: reverseBox(box) })) / 2
}
