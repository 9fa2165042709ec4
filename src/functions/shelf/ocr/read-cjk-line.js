// Reads one line of Korean or Japanese with Tesseract, since PP-OCRv4 knows neither Hangul nor kana.

import { createRequire } from 'node:module'
import path from 'node:path'

import { createWorker, OEM, PSM } from 'tesseract.js'

import { cropBox, openBitmap } from './bitmap.js'
import { getAspectRatio, getDownwardBox, isVerticalBox, reverseBox } from './box-geometry.js'
import { extractInk } from './extract-ink.js'
import { turnGlyphsUpright } from './upright-glyphs.js'

const INPUT_HEIGHT = 56
// Tesseract's time is proportional to the width of the line.
const SQUEEZE_RATIO = 0.85
const SHARPEN_OPTIONS = { sigma: 2.5, m1: 1, m2: 1, y2: 100, y3: 100 }
// A reading with this score ends the search. Kana that are upside down still look like kana, so Japanese needs more.
const SURE_SCORES = { kor: 0.58, jpn: 0.7 }
// Characters are square, and a line has some spaces.
const MIN_CHARACTERS_PER_THICKNESS = 1
const SCRIPT_PATTERNS = { kor: /[가-힣]/g, jpn: /[\p{Script=Han}ぁ-ゖァ-ヺー]/gu }

const resolvePackageFile = createRequire(import.meta.url).resolve

async function startWorker (language) {
  const langPath = path.dirname(resolvePackageFile(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`))
  // Without errorHandler, tesseract.js throws a failed job's error outside its promise, which ends the process.
  const options = { langPath, cacheMethod: 'none', errorHandler: () => {} }
  const worker = await createWorker(language, OEM.LSTM_ONLY, options, { tessedit_load_sublangs: '', debug_file: '/dev/null' })
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, invert_threshold: '0', preserve_interword_spaces: '1' })
  return worker
}

/** Yields the line as if printed along box, as a column of upright characters, and in the reverse direction. */
function * createLayouts ({ photo, box }) {
  const width = Math.round(INPUT_HEIGHT * getAspectRatio(box))
  const createLayout = (lineBox) => ({ box: lineBox, ink: extractInk(cropBox({ photo, box: lineBox, width, height: INPUT_HEIGHT })) })
  yield createLayout(box)
  if (!isVerticalBox(box)) return
  const column = createLayout(getDownwardBox(box))
  yield { ...column, ink: turnGlyphsUpright(column.ink) }
  yield createLayout(reverseBox(box))
}

/** Returns a reader that starts each language's worker thread on first use. Call stopWorkers when done. */
export function createCjkReader () {
  const workers = {}

  async function readLayout ({ layout: { box, ink }, language }) {
    workers[language] ??= await startWorker(language)
    const png = await openBitmap(ink).resize(Math.round(ink.width * SQUEEZE_RATIO), ink.height, { fit: 'fill' }).sharpen(SHARPEN_OPTIONS).png().toBuffer()
    const { data } = await workers[language].recognize(png)
    const characterCount = data.text.match(SCRIPT_PATTERNS[language])?.length ?? 0
    const expectedCount = Math.max(MIN_CHARACTERS_PER_THICKNESS * getAspectRatio(box), data.text.match(/[\p{L}\p{N}]/gu)?.length ?? 0)
    return { box, text: data.text.replace(/\s+/g, ' ').trim(), score: data.confidence / 100 * characterCount / expectedCount }
  }

  return {
    /** Returns the best `{ box, text, score }` over languages, in their order, and over the layouts of the line. */
    async readLine ({ photo, box, languages }) {
      let bestLine = { box, text: '', score: 0 }
      for (const layout of createLayouts({ photo, box })) {
        for (const language of languages) {
          const line = await readLayout({ layout, language })
          if (line.score >= SURE_SCORES[language]) return line
          if (line.score > bestLine.score) bestLine = line
        }
      }
      return bestLine
    },

    async stopWorkers () {
      await Promise.all(Object.values(workers).map((worker) => worker.terminate()))
    }
  }
}
