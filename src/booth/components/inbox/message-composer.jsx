import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { IconButton } from '#booth/components/common/icon-button.jsx'
import { TextField } from '#booth/components/common/text-field.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useIdempotentCall } from '#booth/hooks/use-idempotent-call.js'
import { useDiscardGuard } from '#booth/hooks/use-screen.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { createTextSchema } from '#shared/schemas/fields.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { QuickReplies } from './quick-replies.jsx'

const QUICK_REPLY_NAMES = ['thanks', 'comingUp', 'notInCrate', 'comeOver']
// The counter appears only near the limit.
const COUNTER_THRESHOLD = TEXT_LIMITS.message * 0.8
const messageSchema = createTextSchema(TEXT_LIMITS.message)

export function MessageComposer ({ guest }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const [draft, setDraft] = useState('')
  const sendBoothMessage = useIdempotentCall({ functionName: 'sendBoothMessage', idName: 'messageId' })
  useDiscardGuard(draft.trim() !== '')

  const [sendMessage, { isPending }] = useAsyncAction(async (text) => {
    await sendBoothMessage({ guestId: guest.id, text })
    setDraft((currentDraft) => currentDraft === text ? '' : currentDraft)
  })
  const isDisabled = !isOnline || isPending

  return (
    <>
      <QuickReplies names={QUICK_REPLY_NAMES} guestLanguage={guest.language} isDisabled={isDisabled} onSelect={sendMessage} />
      <TextField
        label={t('inbox.message')}
        placeholder={t('inbox.message')}
        isLabelHidden
        value={draft}
        graphemeLimit={draft.length > COUNTER_THRESHOLD ? TEXT_LIMITS.message : undefined}
        trailing={
          <IconButton
            icon='send'
            label={t('inbox.send')}
            color='accentText'
            isDisabled={isDisabled || !messageSchema.safeParse(draft).success}
            onPress={() => sendMessage(draft)}
          />
        }
        onChangeText={setDraft}
      />
    </>
  )
}
