// What guests see. Staff get only the QR code and the TV display, which they may need during a night.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow, SwitchRow } from '#booth/components/common/list-row.jsx'
import { ProTag } from '#booth/components/plan/pro-tag.jsx'
import { PATHS } from '#booth/routes.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { isProBooth } from '#shared/plans/plans.js'

import { TvDisplayRow } from './tv-display-row.jsx'

function OwnerRows ({ booth, onUpdate }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isPro = isProBooth(booth)
  const tipText = booth.tipUrl ? new URL(booth.tipUrl).hostname : t('settings.notSet')
  return (
    <>
      <ListRow
        label={t('settings.accent.title')}
        accessory={isPro ? <View style={styles.swatch} /> : <ProTag />}
        onPress={() => navigate(PATHS.accentColor)}
      />
      <ListRow label={t('settings.tip.title')} value={isPro && tipText} accessory={!isPro && <ProTag />} onPress={() => navigate(PATHS.tipLink)} />
      <SwitchRow
        label={t('settings.quietRoom')}
        detail={t('settings.quietRoomDetail')}
        isOn={booth.isQuietRoom}
        onChange={(isQuietRoom) => onUpdate({ isQuietRoom })}
      />
    </>
  )
}

export function GuestPageSection ({ booth, isOwner, onUpdate }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  return (
    <FramedSection title={t('settings.sections.guestPage')} hasRows>
      <ListRow label={t('qr.print')} value='PDF' onPress={() => navigate(PATHS.printQr)} />
      <TvDisplayRow />
      {isOwner && <OwnerRows booth={booth} onUpdate={onUpdate} />}
    </FramedSection>
  )
}

const useStyles = createStylesHook((colors) => ({
  swatch: { width: 18, height: 18, backgroundColor: colors.accent }
}))
