// Shown until the account and its booth are known. A phone with a stored copy passes it at once.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AccountNotice } from '#booth/components/account/account-notice.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { Spinner } from '#booth/components/common/spinner.jsx'
import { selectIsOnline } from '#booth/store/connection.js'
import { SPACE } from '#shared/theme/tokens.js'

// Wi-Fi with no route to the internet counts as online until a listener fails, which takes longer than this.
const SLOW_CONNECTION_MS = 8000

export function LoadingScreen () {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const [isSlow, setIsSlow] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_CONNECTION_MS)
    return () => clearTimeout(timer)
  }, [])

  if (isSlow || !isOnline) {
    return <AccountNotice icon='wifi-off' title={t('account.offline.title')} text={t('account.offline.text')}><Spinner /></AccountNotice>
  }
  return (
    <View style={styles.screen}>
      <AppText variant='numeral' aria-label='Cueslip'>CUESLIP</AppText>
      <Spinner />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl }
})
