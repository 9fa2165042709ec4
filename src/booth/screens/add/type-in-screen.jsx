// Adds records by artist and title, one after another.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'
import { generatePath, useNavigate, useSearchParams } from 'react-router-native'

import { AddedRecordCard, getLookupStatus } from '#booth/components/add/added-record-card.jsx'
import { TypeInForm } from '#booth/components/add/type-in-form.jsx'
import { AppText } from '#booth/components/common/app-text.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useScreen } from '#booth/hooks/use-screen.js'
import { PATHS } from '#booth/routes.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectRecordById } from '#booth/store/crate.js'
import { formatDetails } from '#shared/text/format.js'

const MAX_LISTED_RECORD_COUNT = 20

function EarlierRecordRow ({ record }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const status = getLookupStatus({ record, isOnline: useSelector(selectIsOnline) })
  const detail = formatDetails(status === 'matched' ? [record.artist, record.year] : [t(`add.lookup.${status}`), record.artist])
  return <RecordRow isFramed record={record} detail={detail} onPress={() => navigate(generatePath(PATHS.record, { recordId: record.id }))} />
}

export function TypeInScreen () {
  const { t } = useTranslation()
  const { closeScreen } = useScreen()
  const barcode = useSearchParams()[0].get('barcode')
  const [recordIds, setRecordIds] = useState([])
  const [latestRecord, ...earlierRecords] = useSelector((state) => recordIds.map((id) => selectRecordById(state, id)).filter(Boolean), shallowEqual)

  function handleAdded (recordId) {
    // With a barcode, the scanner opened this screen for one record, and lists it.
    if (barcode) closeScreen()
    else setRecordIds((current) => [recordId, ...current].slice(0, MAX_LISTED_RECORD_COUNT))
  }

  return (
    <Screen title={t('add.typeIn.title')}>
      <ScreenScroll>
        <TypeInForm barcode={barcode} onAdded={handleAdded} />
        {latestRecord
          ? <AddedRecordCard record={latestRecord} />
          : <AppText variant='secondary' color='textMuted' isCentered>{t('add.typeIn.hint')}</AppText>}
        {earlierRecords.length > 0 && (
          <FramedSection title={t('add.typeIn.earlier')} hasRows>
            {earlierRecords.map((record) => <EarlierRecordRow key={record.id} record={record} />)}
          </FramedSection>
        )}
      </ScreenScroll>
    </Screen>
  )
}
