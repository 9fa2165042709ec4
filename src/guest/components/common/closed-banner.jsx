import { mdiClockOutline } from '@mdi/js'
import { useSelector } from 'react-redux'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import { formatClockTime } from '#shared/text/format.js'

import { Banner } from './banner.jsx'

/** Renders nothing while the window is open. */
export function ClosedBanner () {
  const t = useTranslator()
  const { windowState, openingTimeMs, timeZone } = useSelector(selectBooth)
  if (windowState === 'open') return null
  return (
    <Banner icon={mdiClockOutline}>
      {openingTimeMs ? t('banners.opensAt', { time: formatClockTime({ timeMs: openingTimeMs, timeZone }) }) : t('errors.WINDOW_CLOSED')}
    </Banner>
  )
}
