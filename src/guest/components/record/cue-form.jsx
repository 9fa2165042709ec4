import { mdiInformationOutline } from '@mdi/js'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate } from 'react-router-dom'

import { Banner } from '#guest/components/common/banner.jsx'
import { Button } from '#guest/components/common/button.jsx'
import { ClosedBanner } from '#guest/components/common/closed-banner.jsx'
import { ErrorBanner } from '#guest/components/common/error-banner.jsx'
import { GuestForm } from '#guest/components/common/guest-form.jsx'
import { exceedsTextLimit, TextField } from '#guest/components/common/text-field.jsx'
import { useRequest } from '#guest/hooks/use-request.js'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { getErrorText } from '#guest/i18n/translate.js'
import { PATHS } from '#guest/routes.js'
import { selectBooth } from '#guest/store/booth.js'
import { selectExpectedRefusalCode, selectRemainingCueCount } from '#guest/store/cue-eligibility.js'
import { cueDraftChanged, selectCueDraft } from '#guest/store/drafts.js'
import { submitCueDraft } from '#guest/store/guest-actions.js'
import { selectRecordQueuePosition } from '#guest/store/queue.js'
import { ERROR_CODES } from '#shared/error-codes.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import styles from './cue-form.module.css'

function ExpectedRefusal ({ code, recordId }) {
  const t = useTranslator()
  const position = useSelector((state) => selectRecordQueuePosition(state, recordId))
  if (code === ERROR_CODES.WINDOW_CLOSED) return <ClosedBanner />
  return code && <Banner icon={mdiInformationOutline}>{getErrorText({ t, details: { code, position } })}</Banner>
}

/** The button stays active when a refusal is expected: the page's data may be stale, and the server decides. */
export function CueForm ({ record, track }) {
  const t = useTranslator()
  const dispatch = useDispatch()
  const recordId = record.id
  const { capPerGuest } = useSelector(selectBooth)
  const { note, cueId } = useSelector((state) => selectCueDraft(state, recordId))
  const remainingCount = useSelector(selectRemainingCueCount)
  const refusalCode = useSelector((state) => selectExpectedRefusalCode(state, recordId))
  const { isPending, error, sendRequest } = useRequest({ resetKey: refusalCode })
  const [hasSentDraft, setHasSentDraft] = useState(false)

  // A sent draft loses its id once the response or the listener confirms the cue, so a lost response also ends here.
  if (hasSentDraft && cueId === null) return <Navigate replace to={PATHS.status} />

  function handleSubmit () {
    sendRequest(submitCueDraft({ recordId, trackPosition: track?.position }))
    setHasSentDraft(true)
  }

  const isRefusalExpected = refusalCode !== null && !isPending
  return (
    <GuestForm isValid={!exceedsTextLimit({ text: note, maxLength: TEXT_LIMITS.note })} onSubmit={handleSubmit}>
      <ErrorBanner error={error} />
      {isRefusalExpected && !error && <ExpectedRefusal code={refusalCode} recordId={recordId} />}
      <TextField
        as='textarea'
        rows={1}
        label={t('record.note')}
        placeholder={t('record.notePlaceholder')}
        value={note}
        maxLength={TEXT_LIMITS.note}
        onChangeText={(text) => dispatch(cueDraftChanged({ recordId, note: text }))}
      />
      <Button type='submit' variant={isRefusalExpected ? 'outline' : 'accent'} aria-busy={isPending}>
        {isPending ? t('record.sending') : t('record.cue', track ?? record)}
      </Button>
      {remainingCount > 0 && <p className={styles.cuesLeft}>{t('record.cuesLeft', { remainingCount, count: capPerGuest })}</p>}
    </GuestForm>
  )
}
