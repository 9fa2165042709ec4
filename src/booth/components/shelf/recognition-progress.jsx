// The photo while it is uploaded and read, or after one of those steps failed.

import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { getErrorText } from '#booth/i18n/error-text.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

const PHASES = ['uploading', 'recognizing']
const UNUSABLE_PHOTO_CODES = [ERROR_CODES.INVALID_IMAGE, ERROR_CODES.IMAGE_TOO_LARGE]
const SCAN_ANIMATION = {
  animationName: { from: { left: '0%' }, to: { left: '100%' } },
  animationDuration: '2400ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out'
}

function PhasePanel ({ phase }) {
  const { t } = useTranslation()
  const title = t(`shelf.progress.${phase}.title`)
  useAnnouncement(title)

  return (
    <LivePanel role='status' aria-live='polite'>
      <LiveLabel text={t('shelf.progress.step', { step: PHASES.indexOf(phase) + 1, stepCount: PHASES.length })} />
      <AppText variant='headline'>{title}</AppText>
      <AppText variant='secondary'>{t(`shelf.progress.${phase}.text`)}</AppText>
    </LivePanel>
  )
}

export function RecognitionProgress ({ uri, phase, error, onRetry, onRetake }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const footer = (
    <>
      {error && !UNUSABLE_PHOTO_CODES.includes(getErrorCode(error)) && (
        <Button variant='primary' size='large' label={t('common.retry')} onPress={onRetry} />
      )}
      <Button label={t(error ? 'shelf.retake' : 'common.cancel')} onPress={onRetake} />
    </>
  )
  return (
    <Screen title={t('shelf.title')} footer={footer}>
      {error ? <Banner tone='error' text={`${t(`shelf.progress.${phase}.failed`)} ${getErrorText({ t, error })}`} /> : <PhasePanel phase={phase} />}
      <View aria-hidden style={styles.photo}>
        <Image source={uri} cachePolicy='memory' contentFit='contain' style={StyleSheet.absoluteFill} />
        {!error && !isMotionReduced && phase === 'recognizing' && <Animated.View style={[styles.scanLine, SCAN_ANIMATION]} />}
      </View>
    </Screen>
  )
}

const useStyles = createStylesHook((colors) => ({
  photo: { flex: 1, overflow: 'hidden', backgroundColor: colors.disc },
  scanLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.accent }
}))
