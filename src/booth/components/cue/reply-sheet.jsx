import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { Button } from '#booth/components/common/button.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { TextField } from '#booth/components/common/text-field.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { QuickReplies } from '#booth/components/inbox/quick-replies.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useLiveDocument } from '#booth/hooks/use-live-data.js'
import { offerPassUndo, sendReply } from '#booth/store/cue-actions.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { createTextSchema } from '#shared/schemas/fields.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { CueNote } from './cue-note.jsx'

const QUICK_REPLY_NAMES = ['greatPick', 'comingUp', 'notTonight', 'cannotFind']
const replySchema = createTextSchema(TEXT_LIMITS.reply)

export function ReplySheet ({ cue, isOpen, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { data: guest } = useLiveDocument(isOpen ? getBoothPath(cue.boothId, 'guests', cue.guestId) : null)
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const [reply, setReply] = useState(cue.reply ?? '')
  const isInvalid = !replySchema.safeParse(reply).success

  const [submitReply, { isPending, error }] = useAsyncAction(async ({ shouldPass }) => {
    await dispatch(sendReply({ cue, reply, shouldPass }))
    // A toast that is shown inside the sheet would leave with it.
    closeThenRun(shouldPass ? () => dispatch(offerPassUndo(cue)) : null)
  }, { hasInlineError: true })

  return (
    <Sheet isOpen={isOpen} eyebrow={getCueTitle(cue)} title={t('cue.reply')} onClose={onClose} onHidden={handleHidden}>
      <CueNote author={cue.nickname} text={cue.note} />
      <QuickReplies names={QUICK_REPLY_NAMES} guestLanguage={guest?.language} onSelect={setReply} />
      <TextField
        label={t('cue.reply')}
        placeholder={t('cue.replyPlaceholder')}
        isLabelHidden
        multiline
        graphemeLimit={TEXT_LIMITS.reply}
        value={reply}
        onChangeText={setReply}
      />
      <SubmitFooter
        label={t('inbox.send')}
        error={error}
        isPending={isPending}
        isDisabled={isInvalid}
        onPress={() => submitReply({ shouldPass: false })}
      />
      <Button label={t('cue.sendAndPass')} isDisabled={isInvalid || isPending} onPress={() => submitReply({ shouldPass: true })} />
    </Sheet>
  )
}
