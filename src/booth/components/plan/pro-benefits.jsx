import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { MAX_STAFF_COUNT } from '#shared/plans/plans.js'
import { SPACE } from '#shared/theme/tokens.js'

const BENEFIT_NAMES_BY_TYPE = { venue: ['crate', 'venue', 'branding', 'history'], dj: ['crate', 'branding', 'history'] }

export function ProBenefits ({ boothType }) {
  const { t } = useTranslation()
  return BENEFIT_NAMES_BY_TYPE[boothType].map((benefitName) => (
    <View key={benefitName} style={styles.benefit}>
      <Icon name='check' size={18} />
      <AppText variant='secondary' style={styles.text}>{t(`plan.benefits.${benefitName}`, { maxCount: MAX_STAFF_COUNT })}</AppText>
    </View>
  ))
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 }
})
