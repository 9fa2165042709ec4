// The artist and title of a new record. After each save it is ready for the next one.

import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { Banner, ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useDiscardGuard } from '#booth/hooks/use-screen.js'
import { PATHS } from '#booth/routes.js'
import { addRecord } from '#booth/store/crate-edits.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'

import { AlbumNameFields } from './album-name-fields.jsx'

const resolver = zodResolver(recordFieldsSchema.pick({ artist: true, title: true }))

function SaveErrorBanner ({ error }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  if (getErrorCode(error) !== ERROR_CODES.DUPLICATE_RECORD) return <ErrorBanner error={error} />
  const recordPath = generatePath(PATHS.record, { recordId: error.details.recordId })
  return <Banner text={t('errors.DUPLICATE_RECORD')} actionLabel={t('add.typeIn.view')} onAction={() => navigate(recordPath)} />
}

/** barcode is that of a scan with no match, or null. */
export function TypeInForm ({ barcode, onAdded }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useForm({ resolver, defaultValues: { artist: '', title: '' } })
  const { formState: { isDirty, isSubmitSuccessful }, handleSubmit, reset, setFocus } = form
  useDiscardGuard(isDirty)

  const [submitForm, { error }] = useAsyncAction(handleSubmit(async (names) => {
    const recordId = await dispatch(addRecord({ fields: { ...names, barcode, source: 'manual', enrichmentStatus: 'pending' } }))
    setFocus('artist')
    onAdded(recordId)
  }), { hasInlineError: true })

  useEffect(() => {
    if (isSubmitSuccessful) reset()
  }, [isSubmitSuccessful, reset])

  return (
    <>
      <AlbumNameFields form={form} autoFocus titleHintText={barcode && t('add.typeIn.barcodeHint', { barcode })} onSubmit={submitForm} />
      <SaveErrorBanner error={error} />
      <Button variant='primary' size='large' icon='plus' label={t('add.typeIn.submit')} onPress={() => submitForm()} />
    </>
  )
}
