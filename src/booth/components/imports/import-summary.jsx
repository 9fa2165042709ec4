import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { FigureRow } from '#booth/components/common/figure-row.jsx'
import { formatClockTime, formatDate, formatDetails } from '#shared/text/format.js'

/** The name, time and totals of an import that has ended. */
export function ImportSummary ({ importDocument }) {
  const { t, i18n } = useTranslation()
  const { kind, name, createdAt: timeMs, itemCount, itemCounts, matched } = importDocument
  const figures = [
    { label: t('imports.figures.added'), count: itemCounts.added },
    { label: t('imports.figures.duplicate'), count: itemCounts.duplicate + itemCounts.merged },
    { label: t('imports.figures.notAdded'), count: itemCount - matched }
  ]
  return (
    <>
      <View>
        <AppText variant='bodyStrong' numberOfLines={3}>{name ?? t(`imports.titles.${kind}`)}</AppText>
        <AppText variant='secondary' color='textMuted'>
          {formatDetails([formatDate({ timeMs, language: i18n.language, hasYear: true }), formatClockTime({ timeMs })])}
        </AppText>
      </View>
      <FigureRow figures={figures} />
    </>
  )
}
