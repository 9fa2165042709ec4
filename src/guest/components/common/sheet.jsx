import { mdiClose } from '@mdi/js'
import { useLayoutEffect, useRef } from 'react'

import { useTranslator } from '#guest/hooks/use-translator.js'
import textStyles from '#guest/styles/text.module.css'

import { IconButton } from './button.jsx'
import styles from './sheet.module.css'

/** A modal dialog that is open while it is mounted. The browser moves focus to its first control, and back on close. */
export function Sheet ({ title, onClose, children }) {
  const t = useTranslator()
  const dialogRef = useRef(null)

  useLayoutEffect(() => {
    const dialog = dialogRef.current
    dialog.showModal()
    return () => dialog.close()
  }, [])

  function handleBackdropClick (event) {
    if (event.target === event.currentTarget) onClose()
  }

  return (
    <dialog ref={dialogRef} aria-label={title} className={styles.sheet} onCancel={onClose} onClick={handleBackdropClick}>
      <div className={styles.content}>
        <h2 className={`${textStyles.title} ${styles.title}`}>{title}</h2>
        {children}
        <div className={styles.close}><IconButton icon={mdiClose} label={t('common.close')} onClick={onClose} /></div>
      </div>
    </dialog>
  )
}
