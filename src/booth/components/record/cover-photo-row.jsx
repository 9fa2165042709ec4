// Replaces a record's cover with a photo. A failed upload keeps the photo for a retry.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { MenuSheet } from '#booth/components/common/menu-sheet.jsx'
import { PermissionBanner } from '#booth/components/common/permission-banner.jsx'
import { Spinner } from '#booth/components/common/spinner.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { updateRecord } from '#booth/store/crate-edits.js'
import { MAX_IMAGE_SIZES } from '#shared/images/image-limits.js'

/** startEdit(action) runs action unless the record is read-only. */
export function CoverPhotoRow ({ record, startEdit }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { imagePicker, mediaStore, crashReporter } = useServices().adapters
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [photo, setPhoto] = useState(null)

  const saveCoverUrl = (coverUrl) => dispatch(updateRecord({ recordId: record.id, fields: { coverUrl } }))
  const [removeCover] = useAsyncAction(() => saveCoverUrl(null))

  const [uploadPhoto, upload] = useAsyncAction(async (file) => {
    const { url } = await mediaStore.upload({ ...file, purpose: 'cover' })
    try {
      await saveCoverUrl(url)
    } catch (error) {
      mediaStore.remove(url).catch(crashReporter.captureError)
      throw error
    }
    showToast({ text: t('crate.cover.saved') })
  }, { hasInlineError: true })

  const [pickPhoto] = useAsyncAction(async (source) => {
    const file = await imagePicker.pickImage({ source, maxSize: MAX_IMAGE_SIZES.cover })
    if (!file) return
    setPhoto(file)
    if (!file.isPermissionDenied) await uploadPhoto(file)
  })

  return (
    <>
      <ListRow
        icon='camera-outline'
        label={t(upload.isPending ? 'crate.cover.uploading' : 'crate.cover.change')}
        trailing={upload.isPending ? <Spinner /> : undefined}
        isDisabled={upload.isPending}
        onPress={() => startEdit(() => setIsMenuOpen(true))}
      />
      {photo?.isPermissionDenied
        ? <PermissionBanner icon='camera-off-outline' text={t('crate.cover.permissionDenied')} />
        : <ErrorBanner error={upload.error} onRetry={() => uploadPhoto(photo)} />}
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('crate.cover.change')}
        items={[
          { icon: 'camera-outline', label: t('crate.cover.take'), onPress: () => pickPhoto('camera') },
          { icon: 'image-outline', label: t('crate.cover.choose'), onPress: () => pickPhoto('library') },
          record.coverUrl && { icon: 'image-off-outline', label: t('crate.cover.remove'), color: 'error', onPress: removeCover }
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  )
}
