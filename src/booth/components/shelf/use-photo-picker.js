import { useState } from 'react'

import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { MAX_IMAGE_SIZES } from '#shared/images/image-limits.js'

/** Returns `{ file, isCameraRefused, pickPhoto, clearPhoto }`. pickPhoto takes 'camera' or 'library'. */
export function usePhotoPicker () {
  const { imagePicker } = useServices().adapters
  const [file, setFile] = useState(null)
  const [isCameraRefused, setIsCameraRefused] = useState(false)
  const [pickPhoto] = useAsyncAction(async (source) => {
    const result = await imagePicker.pickImage({ source, maxSize: MAX_IMAGE_SIZES.shelf })
    setIsCameraRefused(Boolean(result?.isPermissionDenied))
    if (result && !result.isPermissionDenied) setFile(result)
  })
  return { file, isCameraRefused, pickPhoto, clearPhoto: () => setFile(null) }
}
