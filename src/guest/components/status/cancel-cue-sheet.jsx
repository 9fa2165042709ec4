import { Button } from '#guest/components/common/button.jsx'
import { ErrorBanner } from '#guest/components/common/error-banner.jsx'
import { Sheet } from '#guest/components/common/sheet.jsx'
import { useRequest } from '#guest/hooks/use-request.js'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { withdrawCue } from '#guest/store/guest-actions.js'
import textStyles from '#guest/styles/text.module.css'
import { getCueTitle } from '#shared/queue/cue-text.js'

export function CancelCueSheet ({ cue, onClose }) {
  const t = useTranslator()
  const { isPending, error, sendRequest } = useRequest()

  async function handleConfirm () {
    if (await sendRequest(withdrawCue({ cueId: cue.id }))) onClose()
  }

  return (
    <Sheet title={t('status.cancelTitle')} onClose={onClose}>
      <p className={textStyles.muted}>{t('status.cancelText', { title: getCueTitle(cue) })}</p>
      <ErrorBanner error={error} />
      <Button onClick={onClose}>{t('status.cancelKeep')}</Button>
      <Button variant='solid' aria-busy={isPending} onClick={handleConfirm}>{t(isPending ? 'record.sending' : 'status.cancelConfirm')}</Button>
    </Sheet>
  )
}
