import { fromByteArray } from 'base64-js'

import { assertFileSize } from '#shared/imports/csv-file.js'

function chooseBrowserFile () {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files[0]))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  })
}

/** Opens the browser's file chooser, unless a test has pushed `{ name, base64 }` or null onto `queuedResults`. */
export function createFakeDocumentPicker () {
  const queuedResults = []
  return {
    queuedResults,
    async pickCsvFile () {
      if (queuedResults.length > 0) return queuedResults.shift()
      const file = await chooseBrowserFile()
      if (!file) return null
      assertFileSize(file.size)
      return { name: file.name, base64: fromByteArray(new Uint8Array(await file.arrayBuffer())) }
    }
  }
}
