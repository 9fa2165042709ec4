// Takes a printer's address and paper width, and pairs it by printing a test ticket.

import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch } from 'react-redux'
import { z } from 'zod'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ChipGroup } from '#booth/components/common/chip.jsx'
import { FormField } from '#booth/components/common/form-field.jsx'
import { PermissionBanner } from '#booth/components/common/permission-banner.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useDiscardGuard } from '#booth/hooks/use-screen.js'
import { PAPER_WIDTHS_MM } from '#booth/printer/encode-ticket.js'
import { formatPrinterAddress, parsePrinterAddress } from '#booth/printer/printer-address.js'
import { pairPrinter } from '#booth/store/tickets.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

const DEFAULT_PAPER_WIDTH_MM = 80

const formSchema = z.object({ address: z.string().refine(parsePrinterAddress), paperWidthMm: z.literal(PAPER_WIDTHS_MM) })

/** printer is the paired printer that the form replaces, or null. */
export function PairingForm ({ printer, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { control, handleSubmit, formState: { isDirty } } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: printer ? formatPrinterAddress(printer) : '', paperWidthMm: printer?.paperWidthMm ?? DEFAULT_PAPER_WIDTH_MM }
  })
  const { field: { value: selectedWidthMm, onChange: setWidthMm } } = useController({ control, name: 'paperWidthMm' })
  useDiscardGuard(isDirty)

  const [submitPairing, { isPending, error }] = useAsyncAction(async ({ address, paperWidthMm }) => {
    await dispatch(pairPrinter({ ...parsePrinterAddress(address), paperWidthMm }))
    showToast({ text: t('device.printer.testSent') })
    onClose()
  }, { hasInlineError: true })

  // iOS reports a refused Local Network permission only as a failed connection.
  const mayLackLocalNetwork = Platform.OS === 'ios' && getErrorCode(error) === ERROR_CODES.PRINTER_UNREACHABLE
  const widthOptions = PAPER_WIDTHS_MM.map((widthMm) => ({ value: widthMm, label: t('device.printer.paperWidthValue', { widthMm }) }))

  return (
    <>
      <AppText color='textMuted'>{t('device.printer.intro')}</AppText>
      <FormField
        control={control}
        name='address'
        label={t('device.printer.address')}
        placeholder='192.168.1.50'
        hintText={t('device.printer.addressHint')}
        invalidText={t('device.printer.addressInvalid')}
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'url' })}
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='done'
      />
      <ChipGroup label={t('device.printer.paperWidth')} options={widthOptions} value={selectedWidthMm} onChange={setWidthMm} />
      <ErrorBanner error={error} />
      {mayLackLocalNetwork && <PermissionBanner icon='wifi-lock' text={t('device.printer.localNetworkHint')} />}
      <Button label={t('device.printer.pair')} variant='primary' size='large' isPending={isPending} onPress={handleSubmit(submitPairing)} />
      {printer && <Button label={t('common.cancel')} variant='text' onPress={onClose} />}
    </>
  )
}
