import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { useColors } from '#booth/theme/theme.js'

export function Spinner ({ color = 'textMuted' }) {
  const { t } = useTranslation()
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />
}
