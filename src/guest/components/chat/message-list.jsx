import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import { receiptsChanged, selectReceipts } from '#guest/store/receipts.js'
import textStyles from '#guest/styles/text.module.css'
import { formatClockTime, formatDetails } from '#shared/text/format.js'

import styles from './message-list.module.css'

/** Shows messages, which are newest first, from the oldest down, and marks them as read. */
export function MessageList ({ messages }) {
  const t = useTranslator()
  const dispatch = useDispatch()
  const { timeZone } = useSelector(selectBooth)
  const { lastReadMessageMs } = useSelector(selectReceipts)
  const [firstUnreadId] = useState(() => messages.findLast(({ from, createdAt }) => from === 'booth' && createdAt > lastReadMessageMs)?.id)
  const latestMessageMs = messages[0].createdAt

  useEffect(() => {
    dispatch(receiptsChanged({ lastReadMessageMs: latestMessageMs }))
    window.scrollTo(0, document.documentElement.scrollHeight)
  }, [dispatch, latestMessageMs])

  return (
    <div role='log' aria-label={t('chat.messages')} className={styles.log}>
      {[...messages].reverse().map(({ id, from, text, createdAt }) => (
        <div key={id} className={styles.message} data-from={from}>
          {id === firstUnreadId && <p className={styles.unreadMark}>{t('chat.unread')}</p>}
          <p className={textStyles.label}>
            {formatDetails([t(from === 'booth' ? 'status.booth' : 'status.you'), formatClockTime({ timeMs: createdAt, timeZone })])}
          </p>
          <p dir='auto' className={styles.bubble}>{text}</p>
        </div>
      ))}
    </div>
  )
}
