import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { Button } from '#guest/components/common/button.jsx'
import { ErrorBanner } from '#guest/components/common/error-banner.jsx'
import { Sheet } from '#guest/components/common/sheet.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import { createStoryCard } from '#guest/story-card/create-story-card.js'
import { getCueTitle } from '#shared/queue/cue-text.js'

import styles from './story-card-sheet.module.css'

/** Shares the card as a file. In-app browsers lack the Web Share API or refuse it, so there the guest saves the image. */
export function StoryCardSheet ({ cue, onClose }) {
  const t = useTranslator()
  const boothName = useSelector(selectBooth).name
  const [card, setCard] = useState(null)
  const [error, setError] = useState(null)
  const [isShareRefused, setIsShareRefused] = useState(false)
  const headline = t('storyCard.headline')

  useEffect(() => {
    createStoryCard({ cue, boothName, headline }).then(setCard, setError)
  }, [cue, boothName, headline])

  function handleShare () {
    // An AbortError means that the guest closed the share sheet.
    navigator.share({ files: [card.file] }).catch((shareError) => setIsShareRefused(shareError.name !== 'AbortError'))
  }

  const canShare = card && !isShareRefused && navigator.canShare?.({ files: [card.file] })
  return (
    <Sheet title={t('storyCard.title')} onClose={onClose}>
      <ErrorBanner error={error} />
      {!card && !error && <div role='progressbar' aria-label={t('common.loading')} className={styles.card} />}
      {card && <img src={card.dataUrl} alt={t('storyCard.imageLabel', { title: getCueTitle(cue) })} className={styles.card} />}
      {canShare && <Button variant='accent' onClick={handleShare}>{t('status.share')}</Button>}
      {card && !canShare && <p className={styles.hint}>{t('storyCard.longPress')}</p>}
    </Sheet>
  )
}
