// Pairs this device with a receipt printer, or says why the booth cannot print.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { UpgradeButton } from '#booth/components/plan/upgrade-controls.jsx'
import { PairedPrinter } from '#booth/components/printer/paired-printer.jsx'
import { PairingForm } from '#booth/components/printer/pairing-form.jsx'
import { SampleTicket } from '#booth/components/printer/sample-ticket.jsx'
import { selectPrinter } from '#booth/store/printer.js'
import { selectPrinterStatus } from '#booth/store/tickets.js'

function PrinterContent () {
  const { t } = useTranslation()
  const printer = useSelector(selectPrinter)
  const status = useSelector(selectPrinterStatus)
  const [isEditing, setIsEditing] = useState(false)

  if (status === 'needsPro' || status === 'needsVenue') {
    return (
      <EmptyState illustration={<SampleTicket />} title={t('device.printer.lockedTitle')} text={t(`device.printer.${status}`)}>
        {status === 'needsPro' && <UpgradeButton reason='printer' />}
      </EmptyState>
    )
  }

  return (
    <>
      {printer && !isEditing
        ? <PairedPrinter printer={printer} onEdit={() => setIsEditing(true)} />
        : <PairingForm printer={printer} onClose={() => setIsEditing(false)} />}
      <SampleTicket />
    </>
  )
}

export function PrinterScreen () {
  const { t } = useTranslation()
  return <Screen title={t('device.printer.title')}><ScreenScroll><PrinterContent /></ScreenScroll></Screen>
}
