// The camera preview with its aiming frame and torch, or the reason why there is none.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { LiveLabel, LivePanel } from '#booth/components/common/live-panel.jsx'
import { useScannerCamera } from '#booth/hooks/use-scanner-camera.js'
import { useScreen } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectIsForeground } from '#booth/store/connection.js'
import { selectUpgrade } from '#booth/store/upgrade.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

const PREVIEW_HEIGHT_RATIO = 0.25

function CameraNotice ({ status, onRequestAccess }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const { systemSettings } = useServices().adapters
  return (
    <View style={styles.notice}>
      <Icon name='camera-off-outline' size={32} color='textMuted' />
      <AppText variant='secondary' isCentered>{t(status === 'unavailable' ? 'add.camera.unavailable' : 'add.camera.refused')}</AppText>
      {status === 'undetermined' && <Button variant='primary' label={t('add.camera.allow')} onPress={onRequestAccess} />}
      {status === 'denied' && <Button variant='primary' label={t('common.openSettings')} onPress={() => systemSettings.openSettings()} />}
    </View>
  )
}

export function Viewfinder ({ onScan }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const { ScannerView } = useServices().adapters.barcodeScanner
  const { status, camera, requestAccess } = useScannerCamera()
  const { isFocused } = useScreen()
  const isCameraVisible = useSelector((state) => selectIsForeground(state) && !selectUpgrade(state).isOpen)
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const [restartCount, setRestartCount] = useState(0)

  function restartCamera () {
    setHasFailed(false)
    setRestartCount(restartCount + 1)
  }

  if (status !== 'loading' && !camera) return <CameraNotice status={status} onRequestAccess={requestAccess} />
  return (
    <>
      <LivePanel style={styles.panel}>
        <View style={[styles.preview, { height: previewHeight }]}>
          {camera && (
            <ScannerView
              key={restartCount}
              camera={camera}
              isActive={isFocused && isCameraVisible}
              isTorchOn={isTorchOn}
              style={StyleSheet.absoluteFill}
              onScan={onScan}
              onError={() => setHasFailed(true)}
            />
          )}
          <View style={styles.frame}>
            <View style={[styles.bracket, styles.leftBracket]} />
            <View style={styles.scanLine} />
            <View style={[styles.bracket, styles.rightBracket]} />
          </View>
        </View>
        <View style={styles.toolbar}>
          <LiveLabel text={t('add.camera.aim')} />
          {camera?.hasTorch && (
            <IconButton
              role='switch'
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              label={t('add.camera.torch')}
              color={isTorchOn ? 'onAccent' : 'text'}
              style={isTorchOn && styles.activeTorch}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </LivePanel>
      {hasFailed && <Banner tone='error' text={t('add.camera.failed')} actionLabel={t('common.retry')} onAction={restartCamera} />}
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: 0, padding: 0 },
  preview: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { flexDirection: 'row', width: '64%', height: '58%', pointerEvents: 'none' },
  bracket: { width: SPACE.lg, borderWidth: 2, borderColor: colors.liveText },
  leftBracket: { borderRightWidth: 0 },
  rightBracket: { borderLeftWidth: 0 },
  scanLine: { flex: 1, alignSelf: 'center', height: 1, backgroundColor: colors.liveText },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACE.lg,
    borderTopWidth: 1,
    borderColor: colors.liveOutline
  },
  activeTorch: { backgroundColor: colors.accent },
  notice: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl, backgroundColor: colors.backgroundChrome }
}))
