import { useEffect, useState } from 'react'

import { useServices } from '#booth/hooks/use-services.js'

const RECOGNITION_TIMEOUT_MS = 180_000
const INITIAL_STATUS = { phase: 'uploading', result: null, error: null }

/** Uploads and recognizes file. Returns `{ phase, result, error, retryRecognition }`; phase is the step that runs or failed. */
export function useRecognition (file) {
  const { backend, adapters: { mediaStore } } = useServices()
  const [status, setStatus] = useState(INITIAL_STATUS)
  const [attemptIndex, setAttemptIndex] = useState(0)
  const [uploadedUrl, setUploadedUrl] = useState(null)

  useEffect(() => {
    let isCanceled = false
    async function recognizePhoto () {
      const { url } = await mediaStore.upload({ ...file, purpose: 'shelf' })
      if (isCanceled) return mediaStore.remove(url)
      setUploadedUrl(url)
      setStatus({ ...INITIAL_STATUS, phase: 'recognizing' })
      const result = await backend.callFunction('recognizeShelfPhoto', { url }, { timeoutMs: RECOGNITION_TIMEOUT_MS })
      setStatus((current) => ({ ...current, result }))
    }
    recognizePhoto().catch((error) => setStatus((current) => ({ ...current, error })))
    return () => { isCanceled = true }
  }, [backend, mediaStore, file, attemptIndex])

  useEffect(() => {
    // When this removal fails, the server's scheduled job deletes the upload.
    if (uploadedUrl) return () => { mediaStore.remove(uploadedUrl).catch(() => {}) }
  }, [mediaStore, uploadedUrl])

  function retryRecognition () {
    setStatus(INITIAL_STATUS)
    setAttemptIndex(attemptIndex + 1)
  }

  return { ...status, retryRecognition }
}
