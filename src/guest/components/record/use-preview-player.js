import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { getPreviewUrl } from '#guest/backend/catalog-api.js'
import { selectBooth } from '#guest/store/booth.js'

const IDLE_PREVIEW = { position: null, status: 'idle', progress: 0 }

/**
 * Plays one preview at a time. Returns `{ preview: { position, status, progress }, togglePreview(position) }`, where
 * status is 'idle', 'playing' or 'failed' and progress is from 0 to 1.
 */
export function usePreviewPlayer (recordId) {
  const booth = useSelector(selectBooth)
  const audioRef = useRef(null)
  const [preview, setPreview] = useState(IDLE_PREVIEW)

  // Leaving the page stops the preview, and so does the owner making the room quiet.
  useEffect(() => () => audioRef.current?.pause(), [booth.isQuietRoom])

  function togglePreview (position) {
    audioRef.current?.pause()
    if (preview.position === position && preview.status === 'playing') return setPreview(IDLE_PREVIEW)

    const audio = new Audio(getPreviewUrl({ booth, recordId, position }))
    const updatePreview = () => {
      if (audioRef.current !== audio) return
      if (audio.error) setPreview({ position, status: 'failed', progress: 0 })
      else setPreview(audio.paused ? IDLE_PREVIEW : { position, status: 'playing', progress: audio.currentTime / audio.duration || 0 })
    }
    for (const eventName of ['play', 'timeupdate', 'pause', 'error']) audio.addEventListener(eventName, updatePreview)
    audioRef.current = audio
    audio.play().catch(updatePreview)
  }

  return { preview, togglePreview }
}
