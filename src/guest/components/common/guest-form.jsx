import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectNickname } from '#guest/store/preferences.js'

import styles from './guest-form.module.css'
import { NicknameSheet } from './nickname-sheet.jsx'

/** A form in the dock that sends something to the booth. It asks for a nickname first, if the guest has none yet. */
export function GuestForm ({ isValid, onSubmit, children }) {
  const nickname = useSelector(selectNickname)
  const [isAskingNickname, setIsAskingNickname] = useState(false)

  function handleSubmit (event) {
    event.preventDefault()
    if (!isValid) return
    if (nickname) onSubmit()
    else setIsAskingNickname(true)
  }

  return (
    <>
      <form className={styles.form} onSubmit={handleSubmit}>{children}</form>
      {isAskingNickname && <NicknameSheet onClose={() => setIsAskingNickname(false)} onSaved={onSubmit} />}
    </>
  )
}
