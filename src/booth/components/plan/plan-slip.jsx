// The booth's plan as a slip: its name, its term and how much of each limit is used.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { CueSlip, SlipDivider } from '#booth/components/common/cue-slip.jsx'
import { useLiveDocument } from '#booth/hooks/use-live-data.js'
import { selectRecordCount, selectSets } from '#booth/store/crate.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { getPlanLimits } from '#shared/plans/plans.js'
import { formatDate, formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

function formatTerm ({ t, language, entitlement: { product, active, expiresAt } }) {
  const date = expiresAt && formatDate({ timeMs: expiresAt, language, hasYear: true })
  if (!active) return formatDetails([t('plan.ended'), date])
  return formatDetails([t(`plan.products.${product}.period`), date && t('plan.activeUntil', { date })])
}

export function PlanSlip ({ booth, entitlement }) {
  const { t, i18n } = useTranslation()
  const { data: importUsage } = useLiveDocument(getBoothPath(booth.id, 'planUsage', 'imports'))
  const usedCounts = {
    recordCount: useSelector(selectRecordCount),
    setCount: useSelector(selectSets).length,
    ...(importUsage !== undefined && { appleImportCount: importUsage?.appleImportCount ?? 0 })
  }

  return (
    <CueSlip>
      <AppText variant='label' color='textMuted'>{formatDetails([booth.name, t(`settings.boothTypes.${booth.type}`)])}</AppText>
      <View>
        <AppText variant='numeral' role='heading' style={styles.planName}>{t(`plan.names.${booth.plan}`)}</AppText>
        {entitlement && <AppText variant='secondary' color='textMuted'>{formatTerm({ t, language: i18n.language, entitlement })}</AppText>}
      </View>
      <SlipDivider />
      {Object.entries(usedCounts).map(([limitName, usedCount]) => {
        const maxCount = getPlanLimits(booth)[limitName]
        return (
          <View key={limitName} accessible style={styles.usage}>
            <AppText variant='secondary'>{t(`plan.usage.${limitName}`)}</AppText>
            <AppText variant='secondaryStrong'>{maxCount === Infinity ? t('plan.unlimited') : t('plan.usedOfMax', { usedCount, maxCount })}</AppText>
          </View>
        )
      })}
    </CueSlip>
  )
}

const styles = StyleSheet.create({
  planName: { textTransform: 'uppercase' },
  usage: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md }
})
