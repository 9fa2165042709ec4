// The system file picker.

import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'
import { File } from 'expo-file-system'

import { assertFileSize } from '#shared/imports/csv-file.js'

// No type filter: Android file providers report a CSV under many MIME types, application/octet-stream among them.
async function pickDocument () {
  try {
    const [document] = await pick()
    return document
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

// On Android, uri is a content:// address, possibly of a cloud file that is not downloaded yet.
async function copyToCache (uri) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'import.csv' }], destination: 'cachesDirectory' })
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`)
  return new File(copy.localUri)
}

export const documentPicker = {
  /** Returns `{ name, base64 }`, or null on cancel. Throws FILE_EMPTY or FILE_TOO_LARGE without reading the file. */
  async pickCsvFile () {
    const document = await pickDocument()
    if (!document) return null
    // A provider may report no size, so the copy is checked too.
    if (typeof document.size === 'number') assertFileSize(document.size)

    const file = await copyToCache(document.uri)
    try {
      assertFileSize(file.size)
      return { name: document.name ?? file.name, base64: await file.base64() }
    } finally {
      file.delete()
    }
  }
}
