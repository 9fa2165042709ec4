import { useTranslation } from 'react-i18next'

import { FigureRow } from '#booth/components/common/figure-row.jsx'

export function SessionFigures ({ summary }) {
  const { t } = useTranslation()
  const figures = [
    { label: t('tonight.played'), count: summary.playedCount },
    { label: t('tonight.guests', { count: summary.guestCount }), count: summary.guestCount },
    { label: t('tonight.hearts', { count: summary.heartCount }), count: summary.heartCount }
  ]
  return <FigureRow figures={figures} />
}
