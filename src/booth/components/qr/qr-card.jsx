import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { useGuestUrl } from '#booth/hooks/use-guest-url.js'
import { selectBooth } from '#booth/store/account.js'
import { createStylesHook, useColors } from '#booth/theme/theme.js'
import { getQrPath } from '#shared/qr/qr-path.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

/** The booth's QR code. It is dark on white in both themes, since some scanners cannot read the inverse. */
export function QrCard ({ size }) {
  const styles = useStyles()
  const colors = useColors()
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  const guestUrl = useGuestUrl()
  const qrCode = useMemo(() => getQrPath(guestUrl), [guestUrl])

  return (
    <View accessible role='img' aria-label={t('qr.title')} style={[styles.card, { width: size + 2 }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}>
        <Path d={qrCode.path} fill={colors.onPaper} />
      </Svg>
      <AppText variant='label' color='onSlipMuted' isCentered numberOfLines={3} style={styles.caption}>
        {formatDetails([booth.name, t('qr.scanToCue')])}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  card: { alignSelf: 'center', marginBottom: SPACE.sm, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.paper },
  caption: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.md }
}))
