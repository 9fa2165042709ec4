import { useTranslation } from 'react-i18next'

import { formatClockTime, formatDate } from '#shared/text/format.js'

import { useNowMs } from './use-now-ms.js'

const HOUR_MS = 60 * 60 * 1000
const RECENT_AGE_MS = 18 * HOUR_MS

/** Returns a function that formats a recent time as "22:41" and an older one as its date. */
export function useRecentTimeFormat () {
  const { language } = useTranslation().i18n
  const nowMs = useNowMs(HOUR_MS)
  return (timeMs) => nowMs - timeMs < RECENT_AGE_MS ? formatClockTime({ timeMs }) : formatDate({ timeMs, language })
}
