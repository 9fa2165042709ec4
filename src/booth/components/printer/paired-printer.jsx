// The paired printer's state and what can be done with it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { formatPrinterAddress } from '#booth/printer/printer-address.js'
import { printerUnpaired } from '#booth/store/printer.js'
import { testPairedPrinter } from '#booth/store/tickets.js'

import { PrinterStatusLabel } from './printer-status-label.jsx'

export function PairedPrinter ({ printer, onEdit }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false)
  const [printTestTicket, { isPending, error }] = useAsyncAction(async () => {
    await dispatch(testPairedPrinter())
    showToast({ text: t('device.printer.testSent') })
  }, { hasInlineError: true })

  return (
    <>
      <FramedSection title={t('device.printer.pairedTitle')} hasRows>
        <ListRow
          label={formatPrinterAddress(printer)}
          detail={t('device.printer.paperWidthValue', { widthMm: printer.paperWidthMm })}
          accessory={<PrinterStatusLabel />}
        />
        <ListRow label={t('device.printer.change')} onPress={onEdit} />
        <ListRow label={t('device.printer.unpair')} color='error' trailing={null} onPress={() => setIsConfirmingUnpair(true)} />
      </FramedSection>
      <ErrorBanner error={error} />
      <Button
        label={t('device.printer.printTest')}
        icon='printer-pos-outline'
        variant='primary'
        size='large'
        isPending={isPending}
        onPress={printTestTicket}
      />
      <AppText variant='secondary' color='textMuted'>
        {t(Platform.OS === 'android' ? 'device.printer.printsWhileLocked' : 'device.printer.keepOpen')}
      </AppText>
      <ConfirmSheet
        isOpen={isConfirmingUnpair}
        title={t('device.printer.unpairTitle')}
        text={t('device.printer.unpairText')}
        confirmLabel={t('device.printer.unpair')}
        isDestructive
        onConfirm={() => dispatch(printerUnpaired())}
        onClose={() => setIsConfirmingUnpair(false)}
      />
    </>
  )
}
