// Pairs this device with a receipt printer, or says why the booth cannot print.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { PairedPrinter } from '#booth/components/printer/paired-printer.jsx'
import { PairingForm } from '#booth/components/printer/pairing-form.jsx'
import { SampleTicket } from '#booth/components/printer/sample-ticket.jsx'
import { selectPrinter } from '#booth/store/printer.js'
import { selectPrinterStatus } from '#booth/store/tickets.js'
import { upgradeOpened } from '#booth/store/upgrade.js'

function PrinterContent () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const printer = useSelector(selectPrinter)
  const status = useSelector(selectPrinterStatus)
  const [isEditing, setIsEditing] = useState(false)

  if (status === 'needsPro' || status === 'needsVenue') {
    return (
      <EmptyState illustration={<SampleTicket />} title={t('device.printer.lockedTitle')} text={t(`device.printer.${status}`)}>
        {status === 'needsPro' && <Button label={t('common.seePro')} variant='primary' onPress={() => dispatch(upgradeOpened('printer'))} />}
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
