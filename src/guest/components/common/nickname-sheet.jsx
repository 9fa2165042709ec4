import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { saveNickname } from '#guest/store/guest-actions.js'
import { selectNickname } from '#guest/store/preferences.js'
import textStyles from '#guest/styles/text.module.css'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'
import { normalizeUserText } from '#shared/text/user-text.js'

import { Button } from './button.jsx'
import { Sheet } from './sheet.jsx'
import { exceedsTextLimit, TextField } from './text-field.jsx'

/** onSaved runs after the nickname is in the store. */
export function NicknameSheet ({ onClose, onSaved }) {
  const t = useTranslator()
  const dispatch = useDispatch()
  const [text, setText] = useState(useSelector(selectNickname) ?? '')
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const nickname = normalizeUserText(text)

  function handleSubmit (event) {
    event.preventDefault()
    setHasSubmitted(true)
    if (!nickname || exceedsTextLimit({ text, maxLength: TEXT_LIMITS.nickname })) return
    dispatch(saveNickname(nickname))
    onClose()
    onSaved?.()
  }

  return (
    <Sheet title={t('nickname.title')} onClose={onClose}>
      <form onSubmit={handleSubmit}>
        <TextField
          isLabelVisible
          label={t('nickname.label')}
          placeholder={t('nickname.placeholder')}
          autoComplete='nickname'
          enterKeyHint='done'
          value={text}
          maxLength={TEXT_LIMITS.nickname}
          errorText={hasSubmitted && !nickname ? t('nickname.required') : null}
          onChangeText={setText}
        />
        <p className={textStyles.secondary}>{t('nickname.hint')}</p>
        <Button type='submit' variant='accent'>{t('nickname.submit')}</Button>
      </form>
    </Sheet>
  )
}
