import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

/** The booth's name and type, with a tag: the plan for its owner, and the role for staff. */
export function BoothSummary ({ booth, isOwner }) {
  const styles = useStyles()
  const { t } = useTranslation()
  return (
    <View accessible style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant='bodyStrong'>{booth.name}</AppText>
        <AppText variant='secondary' color='textMuted'>{t(`settings.boothTypes.${booth.type}`)}</AppText>
      </View>
      <AppText variant='secondary' color='onSelection' style={styles.tag}>{t(isOwner ? `plan.names.${booth.plan}` : 'staff.title')}</AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
  tag: { paddingHorizontal: SPACE.md, paddingVertical: 7, textTransform: 'uppercase', backgroundColor: colors.selection }
}))
