import { fromByteArray } from 'base64-js'

import { assertFileSize } from '#shared/imports/csv-file.js'

import { chooseFile } from './choose-file.js'

/** Opens the browser's file chooser, unless a test has pushed `{ name, base64 }` or null onto `queuedResults`. */
export function createFakeDocumentPicker () {
  const queuedResults = []
  return {
    queuedResults,
    async pickCsvFile () {
      if (queuedResults.length > 0) return queuedResults.shift()
      const file = await chooseFile({ accept: '' })
      if (!file) return null
      assertFileSize(file.size)
      return { name: file.name, base64: fromByteArray(new Uint8Array(await file.arrayBuffer())) }
    }
  }
}
