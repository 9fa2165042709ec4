import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { createStylesHook } from '#booth/theme/theme.js'

/** Marks a row whose feature comes with Pro. */
export function ProTag () {
  const { t } = useTranslation()
  return <AppText variant='label' color='textMuted' style={useStyles().tag}>{t('plan.names.pro')}</AppText>
}

const useStyles = createStylesHook((colors) => ({
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderColor: colors.outline }
}))
