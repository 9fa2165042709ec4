// The two ways to heart the playing cue: a button, and a double tap on its panel.

import { mdiHeart, mdiHeartOutline } from '@mdi/js'
import { useRef, useState } from 'react'

import { Icon } from '#guest/components/common/icon.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { formatCount } from '#shared/text/format.js'

import styles from './hearts.module.css'
import liveStyles from './live-panel.module.css'
import { useHeart } from './use-heart.js'

const DOUBLE_TAP_INTERVAL_MS = 400

export function HeartButton ({ cueId }) {
  const t = useTranslator()
  const { isHearted, heartCount, sendHeart } = useHeart(cueId)
  return (
    <button type='button' aria-pressed={isHearted} className={styles.button} onClick={sendHeart}>
      <Icon path={isHearted ? mdiHeart : mdiHeartOutline} size={20} />
      <span className='visually-hidden'>{t('nowPlaying.heart')}</span>
      {formatCount(heartCount)}
    </button>
  )
}

/** A live panel that hearts cueId on a double tap. It times clicks, since mobile browsers do not all send dblclick. */
export function HeartablePanel ({ cueId, className, children }) {
  const t = useTranslator()
  const { sendHeart } = useHeart(cueId)
  const lastTapMsRef = useRef(-Infinity)
  const [burst, setBurst] = useState(null)

  function handleClick ({ timeStamp, clientX, clientY, currentTarget }) {
    const isDoubleTap = timeStamp - lastTapMsRef.current < DOUBLE_TAP_INTERVAL_MS
    lastTapMsRef.current = timeStamp
    if (!isDoubleTap) return
    const { left, top } = currentTarget.getBoundingClientRect()
    setBurst({ key: timeStamp, position: { left: clientX - left, top: clientY - top } })
    sendHeart()
  }

  return (
    <section aria-label={t('nowPlaying.title')} className={`${liveStyles.panel} ${styles.panel} ${className}`} onClick={handleClick}>
      {children}
      {burst && <span key={burst.key} className={styles.burst} style={burst.position}><Icon path={mdiHeart} size={72} /></span>}
    </section>
  )
}
