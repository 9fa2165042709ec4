import { useState } from 'react'

import { DiscardSheet } from '#booth/components/common/discard-sheet.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'

/** The frame of a screen outside the router. onBack also handles Android's back, and asks first while isDirty. */
export function AccountPage ({ title = 'Cueslip', footer, isDirty = false, onBack, children }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const handleBack = isDirty ? () => setIsConfirmingDiscard(true) : onBack
  return (
    <Screen title={title} footer={footer} onBack={handleBack}>
      <ScreenScroll>{children}</ScreenScroll>
      <DiscardSheet isOpen={isConfirmingDiscard} onConfirm={onBack} onClose={() => setIsConfirmingDiscard(false)} />
    </Screen>
  )
}
