import { mdiAlertCircleOutline } from '@mdi/js'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { getErrorText } from '#guest/i18n/translate.js'

import { Banner } from './banner.jsx'

export function ErrorBanner ({ error }) {
  const t = useTranslator()
  return error && <Banner tone='error' icon={mdiAlertCircleOutline}>{getErrorText({ t, details: error.details })}</Banner>
}
