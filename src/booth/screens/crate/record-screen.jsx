import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { ReadOnlyBanner, SyncBanner } from '#booth/components/crate/crate-banners.jsx'
import { DeleteRecordsSheet } from '#booth/components/crate/delete-records-sheet.jsx'
import { OperatorCueActions } from '#booth/components/cue/operator-cue-actions.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { CoverPhotoRow } from '#booth/components/record/cover-photo-row.jsx'
import { RecordDetailsSection } from '#booth/components/record/record-details-section.jsx'
import { RecordGuestsSection } from '#booth/components/record/record-guests-section.jsx'
import { RecordSummary } from '#booth/components/record/record-summary.jsx'
import { RouteRecord } from '#booth/components/record/route-record.jsx'
import { TracklistSection } from '#booth/components/record/tracklist-section.jsx'
import { useScreen } from '#booth/hooks/use-screen.js'
import { PATHS } from '#booth/routes.js'
import { selectReadOnlyRecordIds } from '#booth/store/crate.js'
import { upgradeOpened } from '#booth/store/upgrade.js'

function RecordDetail ({ record }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { closeScreen } = useScreen()
  const isReadOnly = useSelector((state) => selectReadOnlyRecordIds(state).has(record.id))
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  const startEdit = (action) => isReadOnly ? dispatch(upgradeOpened('readOnly')) : action()
  const openEditor = (path) => startEdit(() => navigate(generatePath(path, { recordId: record.id })))

  const banners = (
    <>
      <SyncBanner />
      {isReadOnly && <ReadOnlyBanner subject='record' />}
      {record.enrichmentStatus === 'pending' && <Banner icon='timer-sand' text={t('crate.record.lookupPending')} />}
      {record.enrichmentStatus === 'unmatched' && record.tracks.length === 0 && (
        <Banner
          icon='magnify'
          text={t('crate.record.unmatched')}
          actionLabel={t('add.typeIn.findMatch')}
          onAction={() => openEditor(PATHS.matchRecord)}
        />
      )}
    </>
  )
  const editButton = (
    <Button label={t('common.edit')} icon={isReadOnly ? 'lock-outline' : null} size='small' onPress={() => openEditor(PATHS.editRecord)} />
  )

  return (
    <Screen title={t('crate.record.title')} actions={editButton}>
      <ScreenScroll header={banners}>
        <RecordSummary record={record} />
        <OperatorCueActions recordId={record.id} />
        <TracklistSection record={record} onEdit={() => openEditor(PATHS.editTracks)} />
        <RecordGuestsSection record={record} />
        <RecordDetailsSection record={record} />
        <FramedSection title={t('crate.record.manage')} hasRows>
          <CoverPhotoRow record={record} startEdit={startEdit} />
          <ListRow icon='swap-horizontal' label={t('crate.record.chooseMatch')} onPress={() => openEditor(PATHS.matchRecord)} />
          <ListRow
            icon='trash-can-outline'
            label={t('crate.record.delete')}
            color='error'
            trailing={null}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </FramedSection>
      </ScreenScroll>
      <DeleteRecordsSheet
        recordIds={[record.id]}
        isOpen={isConfirmingDeletion}
        onDelete={closeScreen}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  )
}

export function RecordScreen () {
  return <RouteRecord Content={RecordDetail} />
}
