// Previews a night's story cards, and opens the share sheet with them as soon as they are drawn.

import { Image } from 'expo-image'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { useSelector } from 'react-redux'

import { Button } from '#booth/components/common/button.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useLayout } from '#booth/hooks/use-layout.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectBooth } from '#booth/store/account.js'
import { getAbsoluteCoverUrl } from '#shared/guest-url.js'
import { waitForMs } from '#shared/retry/delay.js'
import { formatSessionDate, formatSetList, getStoryCards } from '#shared/set-list/set-list.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { StoryCard } from './story-card.jsx'

const IMAGE_WIDTH_PX = 1080
const PREVIEW_WIDTH_RATIO = 0.7
// A 9:16 card this wide takes about half of the window's height, which leaves room for the header and the footer.
const PREVIEW_WIDTH_TO_WINDOW_HEIGHT = 0.32
const MAX_PREVIEW_WIDTH = 280
const COVER_TIMEOUT_MS = 3000
// Covers the screen's transition, and the frame in which cached covers are drawn.
const DRAW_DELAY_MS = 500

/** A cover that has not loaded by the timeout leaves its generated sleeve on the card. */
async function waitForCovers ({ cues, guestBaseUrl }) {
  const coverUrls = cues.map(({ coverUrl }) => getAbsoluteCoverUrl({ guestBaseUrl, coverUrl })).filter(Boolean)
  await Promise.race([Promise.all(coverUrls.map((coverUrl) => Image.prefetch(coverUrl))), waitForMs(COVER_TIMEOUT_MS)])
  await waitForMs(DRAW_DELAY_MS)
}

export function StoryCardSharer ({ setList }) {
  const { t, i18n } = useTranslation()
  const { adapters, config } = useServices()
  const { name: boothName } = useSelector(selectBooth)
  const { paneWidth } = useLayout()
  const { height: windowHeight } = useWindowDimensions()
  const previewWidth = Math.min(MAX_PREVIEW_WIDTH, paneWidth * PREVIEW_WIDTH_RATIO, windowHeight * PREVIEW_WIDTH_TO_WINDOW_HEIGHT)
  const cardViewsRef = useRef([])

  const cards = getStoryCards(setList)
  const dateText = formatSessionDate({ cues: setList, language: i18n.language })
  const getCardProps = (cardIndex) => ({
    card: cards[cardIndex],
    boothName,
    caption: formatDetails([
      dateText,
      t('tonight.card.recordCount', { count: setList.length }),
      cards.length > 1 && `${cardIndex + 1}/${cards.length}`
    ])
  })

  const [shareCards, { isPending }] = useAsyncAction(async () => {
    await waitForCovers({ cues: cards[0].cues, guestBaseUrl: config.guestBaseUrl })
    // The views are null if the operator left the screen meanwhile.
    const cardViews = cardViewsRef.current.filter(Boolean)
    const uris = await Promise.all(cardViews.map((view) => captureRef(view, { format: 'png', result: 'data-uri' })))
    if (uris.length > 0) await adapters.share.shareFiles({ uris, mimeType: 'image/png' })
  })
  const [shareText] = useAsyncAction(() => adapters.share.shareText({ text: formatSetList({ setList, boothName, dateText }) }))

  const shareOnOpen = useEffectEvent(() => { shareCards() })
  useEffect(() => shareOnOpen(), [])

  const footer = (
    <>
      <Button
        label={t('tonight.card.share', { count: cards.length })}
        icon='export-variant'
        variant='primary'
        size='large'
        isPending={isPending}
        onPress={shareCards}
      />
      <Button label={t('tonight.card.shareText')} onPress={shareText} />
    </>
  )
  return (
    <>
      {/* The captured copies lie under the screen, at exactly the image's size in pixels. */}
      <View aria-hidden style={styles.captureLayer}>
        {cards.map((card, index) => (
          <View key={card.startIndex} testID='story-card' style={styles.captureCopy}>
            <StoryCard ref={(view) => { cardViewsRef.current[index] = view }} width={IMAGE_WIDTH_PX / PixelRatio.get()} {...getCardProps(index)} />
          </View>
        ))}
      </View>
      <Screen title={t('tonight.shareCard')} footer={footer}>
        <ScrollView horizontal contentContainerStyle={styles.previews}>
          {cards.map((card, index) => (
            <View key={card.startIndex} accessible role='img' aria-label={t('tonight.card.label', { number: index + 1, total: cards.length })}>
              <StoryCard width={previewWidth} {...getCardProps(index)} />
            </View>
          ))}
        </ScrollView>
      </Screen>
    </>
  )
}

const styles = StyleSheet.create({
  captureLayer: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  captureCopy: { position: 'absolute' },
  previews: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg }
})
