// The adapter against stand-ins for the native modules, in the response shapes of the libraries' sources.

import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { afterEach, expect, test, vi } from 'vitest'

import { documentPicker } from '#booth/adapters/document-picker.js'
import { MAX_CSV_BYTES } from '#shared/imports/csv-file.js'

vi.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: vi.fn(),
  keepLocalCopy: vi.fn(async () => [{ status: 'success', localUri: 'file:///cache/import.csv' }])
}))
vi.mock('expo-file-system', () => ({
  File: class {
    size = 3
    base64 = async () => 'YSxi'
    delete = vi.fn()
  }
}))

afterEach(() => vi.resetAllMocks())

test('a file whose provider reports no size is read from its local copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/1', name: 'crate.csv', size: null }])

  expect(await documentPicker.pickCsvFile()).toEqual({ name: 'crate.csv', base64: 'YSxi' })
})

test('a cancelled pick gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

  expect(await documentPicker.pickCsvFile()).toBeNull()
})

test('a file over MAX_CSV_BYTES is refused before it is copied', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/1', name: 'video.mov', size: MAX_CSV_BYTES + 1 }])

  await expect(documentPicker.pickCsvFile()).rejects.toMatchObject({ details: { code: 'FILE_TOO_LARGE' } })
  expect(keepLocalCopy).not.toHaveBeenCalled()
})
