// Adds records from a photo of a shelf.

import { ShelfIntroduction } from '#booth/components/shelf/shelf-introduction.jsx'
import { ShelfRecognition } from '#booth/components/shelf/shelf-recognition.jsx'
import { usePhotoPicker } from '#booth/components/shelf/use-photo-picker.js'

export function ShelfPhotoScreen () {
  const { file, isCameraRefused, pickPhoto, clearPhoto } = usePhotoPicker()
  return file ? <ShelfRecognition file={file} onRetake={clearPhoto} /> : <ShelfIntroduction isCameraRefused={isCameraRefused} onPick={pickPhoto} />
}
