import { useTranslation } from 'react-i18next'

import { AppText } from './app-text.jsx'
import { Button } from './button.jsx'
import { Sheet } from './sheet.jsx'
import { useSheetAction } from './use-sheet-action.js'

/** Asks before an action. It closes itself, then calls onConfirm. */
export function ConfirmSheet ({ text, confirmLabel, cancelLabel, isDestructive = false, onConfirm, onClose, children, ...sheetProps }) {
  const { t } = useTranslation()
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  return (
    <Sheet onClose={onClose} onHidden={handleHidden} {...sheetProps}>
      <AppText color='textMuted'>{text}</AppText>
      {children}
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} size='large' onPress={() => closeThenRun(onConfirm)} />
      <Button label={cancelLabel ?? t('common.cancel')} variant='text' onPress={onClose} />
    </Sheet>
  )
}
