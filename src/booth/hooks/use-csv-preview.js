import { useState } from 'react'

import { useAsyncAction } from './use-async-action.js'
import { useServices } from './use-services.js'
import { IMPORT_CALL_OPTIONS } from './use-start-import.js'

/**
 * Holds the picked file and the owner's settings as source, which is the input of importCsv, and the server's
 * preview of it. A change applies only once it is previewed, so what is imported is always what was shown.
 */
export function useCsvPreview () {
  const { backend, adapters } = useServices()
  const [source, setSource] = useState(null)
  const [preview, setPreview] = useState(null)
  const [runAction, status] = useAsyncAction((action) => action(), { hasInlineError: true })

  async function fetchPreview (nextSource) {
    setPreview(await backend.callFunction('previewCsv', nextSource, IMPORT_CALL_OPTIONS))
    setSource(nextSource)
  }

  async function pickFile () {
    const file = await adapters.documentPicker.pickCsvFile()
    if (!file) return
    const pickedSource = { fileName: file.name, fileBase64: file.base64, columnMapping: null, encoding: null, isFirstRowHeader: false }
    setSource(pickedSource)
    setPreview(null)
    await fetchPreview(pickedSource)
  }

  return {
    ...status,
    source,
    preview,
    pickFile: () => runAction(pickFile),
    changeSource: (changes) => runAction(() => fetchPreview({ ...source, ...changes }))
  }
}
