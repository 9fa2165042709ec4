import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useHardwareBack } from '#booth/hooks/use-screen.js'

/** The frame of a screen outside the router. onBack also handles Android's back. */
export function AccountPage ({ title = 'Cueslip', footer, onBack, children }) {
  useHardwareBack(onBack)
  return (
    <Screen title={title} footer={footer} onBack={onBack}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  )
}
