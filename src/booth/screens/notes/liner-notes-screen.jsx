import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { LoadingState } from '#booth/components/common/live-list.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { CrateCharts } from '#booth/components/notes/crate-charts.jsx'
import { MostCued } from '#booth/components/notes/most-cued.jsx'
import { LockedProNotes, ProNotes } from '#booth/components/notes/pro-notes.jsx'
import { PATHS } from '#booth/routes.js'
import { selectBooth } from '#booth/store/account.js'
import { selectIsCrateLoaded, selectRecords } from '#booth/store/crate.js'
import { isProBooth } from '#shared/plans/plans.js'

function LinerNotes () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const records = useSelector(selectRecords)
  const isPro = isProBooth(useSelector(selectBooth))

  if (records.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState icon='chart-box-outline' title={t('notes.empty.title')} text={t('notes.empty.text')}>
          <Button label={t('cue.empty.addRecords')} variant='primary' onPress={() => navigate(PATHS.crate)} />
        </EmptyState>
      </ScreenScroll>
    )
  }
  return (
    <ScreenScroll>
      <CrateCharts records={records} />
      <MostCued />
      {isPro ? <ProNotes /> : <LockedProNotes />}
    </ScreenScroll>
  )
}

export function LinerNotesScreen () {
  const { t } = useTranslation()
  const isCrateLoaded = useSelector(selectIsCrateLoaded)
  return <Screen title={t('notes.title')}>{isCrateLoaded ? <LinerNotes /> : <LoadingState />}</Screen>
}
