import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from './confirm-sheet.jsx'

/** Asks before unsaved input is lost. Takes the isOpen, onConfirm and onClose of ConfirmSheet. */
export function DiscardSheet (sheetProps) {
  const { t } = useTranslation()
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      {...sheetProps}
    />
  )
}
