// The cue window's switch and banner. Both take the result of useCueWindow.

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { StatusDot } from '#booth/components/common/live-panel.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { selectBooth } from '#booth/store/account.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

export function WindowToggle ({ isOpen, toggleWindow }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const color = isOpen ? 'success' : 'textMuted'
  return (
    <Touchable
      role='switch'
      aria-checked={isOpen}
      aria-label={t('cue.window.label')}
      isDisabled={!isOnline}
      hitSlop={SPACE.xs}
      style={styles.toggle}
      onPress={toggleWindow}
    >
      <StatusDot color={color} />
      <AppText variant='button' color={color} isAccessory>{t(isOpen ? 'cue.window.open' : 'cue.window.closed')}</AppText>
    </Touchable>
  )
}

export function WindowBanner ({ isOpen, toggleWindow }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const { schedule } = useSelector(selectBooth)
  if (!isOnline) return <Banner icon='wifi-off' text={t('cue.offline')} />
  if (isOpen) return null

  const text = schedule ? t('cue.window.closedUntil', { time: schedule.start }) : t('cue.window.closedBanner')
  return <Banner icon='clock-outline' text={text} actionLabel={t('cue.window.openNow')} onAction={toggleWindow} />
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline
  }
}))
