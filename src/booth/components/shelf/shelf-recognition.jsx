// One photo, from its upload to its confirmed candidates.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useDiscardGuard } from '#booth/hooks/use-screen.js'

import { CandidateCorrection } from './candidate-correction.jsx'
import { CandidateReview } from './candidate-review.jsx'
import { RecognitionProgress } from './recognition-progress.jsx'
import { useCandidates } from './use-candidates.js'
import { useRecognition } from './use-recognition.js'

export function ShelfRecognition ({ file, onRetake }) {
  const { t } = useTranslation()
  const { phase, result, error, retryRecognition } = useRecognition(file)
  const { candidates, setConfirmed } = useCandidates(result?.candidates ?? [])
  const [correctedCandidate, setCorrectedCandidate] = useState(null)
  const [shelfLocation, setShelfLocation] = useState(null)
  useDiscardGuard(candidates.some(({ status }) => status !== 'inCrate'))

  if (!result) return <RecognitionProgress uri={file.uri} phase={phase} error={error} onRetry={retryRecognition} onRetake={onRetake} />
  if (candidates.length === 0) {
    return (
      <Screen title={t('shelf.title')}>
        <ScreenScroll>
          <EmptyState icon='image-search-outline' title={t('shelf.empty.title')} text={t('shelf.empty.text')}>
            <Button variant='primary' size='large' label={t('shelf.retake')} onPress={onRetake} />
          </EmptyState>
        </ScreenScroll>
      </Screen>
    )
  }

  function chooseAlbum (album) {
    setConfirmed([{ number: correctedCandidate.number, album }], true)
    setCorrectedCandidate(null)
  }

  // The correction covers the list instead of replacing it, so the list keeps its scroll position.
  const photo = { uri: file.uri, width: result.width, height: result.height }
  return (
    <View style={styles.fill}>
      <View aria-hidden={Boolean(correctedCandidate)} style={styles.fill}>
        <CandidateReview
          photo={photo}
          candidates={candidates}
          setConfirmed={setConfirmed}
          shelfLocation={shelfLocation}
          onChangeShelfLocation={setShelfLocation}
          onCorrect={setCorrectedCandidate}
          onRetry={retryRecognition}
          onRetake={onRetake}
        />
      </View>
      {correctedCandidate && (
        <View style={StyleSheet.absoluteFill}>
          <CandidateCorrection photo={photo} candidate={correctedCandidate} onChoose={chooseAlbum} onClose={() => setCorrectedCandidate(null)} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
