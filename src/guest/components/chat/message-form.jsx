import { mdiInformationOutline } from '@mdi/js'
import { useDispatch, useSelector } from 'react-redux'

import { Banner } from '#guest/components/common/banner.jsx'
import { Button } from '#guest/components/common/button.jsx'
import { ErrorBanner } from '#guest/components/common/error-banner.jsx'
import { GuestForm } from '#guest/components/common/guest-form.jsx'
import { exceedsTextLimit, TextField } from '#guest/components/common/text-field.jsx'
import { useRequest } from '#guest/hooks/use-request.js'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { messageDraftChanged, selectMessageDraft } from '#guest/store/drafts.js'
import { submitMessageDraft } from '#guest/store/guest-actions.js'
import { selectProfile } from '#guest/store/guest.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'
import { normalizeUserText } from '#shared/text/user-text.js'

import styles from './message-form.module.css'

/** Enter sends through the form's submit event, which browsers withhold for the Enter that confirms an IME composition. */
export function MessageForm () {
  const t = useTranslator()
  const dispatch = useDispatch()
  const { text } = useSelector(selectMessageDraft)
  const isMuted = useSelector((state) => selectProfile(state)?.isMuted === true)
  const { isPending, error, sendRequest } = useRequest({ resetKey: isMuted })
  const isValid = normalizeUserText(text) !== '' && !exceedsTextLimit({ text, maxLength: TEXT_LIMITS.message })

  return (
    <GuestForm isValid={isValid} onSubmit={() => sendRequest(submitMessageDraft())}>
      <ErrorBanner error={error} />
      {isMuted && !error && <Banner icon={mdiInformationOutline}>{t('errors.GUEST_MUTED')}</Banner>}
      <div className={styles.row}>
        <TextField
          label={t('chat.field')}
          placeholder={t('chat.field')}
          autoComplete='off'
          enterKeyHint='send'
          value={text}
          maxLength={TEXT_LIMITS.message}
          onChangeText={(value) => dispatch(messageDraftChanged({ text: value }))}
        />
        <Button type='submit' variant={isValid && !isPending ? 'accent' : 'outline'} aria-busy={isPending} aria-disabled={!isValid}>{t('chat.send')}</Button>
      </div>
    </GuestForm>
  )
}
