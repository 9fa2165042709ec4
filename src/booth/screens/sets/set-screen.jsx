import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { ReadOnlyBanner, SyncBanner } from '#booth/components/crate/crate-banners.jsx'
import { RecordListScreen } from '#booth/components/crate/record-list-screen.jsx'
import { OpenTonightButton } from '#booth/components/sets/open-tonight-button.jsx'
import { RouteSet } from '#booth/components/sets/route-set.jsx'
import { SetMenu } from '#booth/components/sets/set-menu.jsx'
import { PATHS } from '#booth/routes.js'
import { selectReadOnlySetIds, selectSetRecords } from '#booth/store/crate.js'
import { upgradeOpened } from '#booth/store/upgrade.js'

function SetDetail ({ set }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const records = useSelector((state) => selectSetRecords(state, set))
  const isReadOnly = useSelector(selectReadOnlySetIds).has(set.id)

  const startEdit = (action) => isReadOnly ? dispatch(upgradeOpened('readOnly')) : action()
  const openRecordPicker = () => startEdit(() => navigate(generatePath(PATHS.addToSet, { setId: set.id })))

  return (
    <RecordListScreen
      title={set.name}
      records={records}
      setId={set.id}
      actions={
        <>
          <IconButton icon='plus' label={t('crate.set.addRecords')} onPress={openRecordPicker} />
          <SetMenu set={set} startEdit={startEdit} />
        </>
      }
      banners={
        <>
          <SyncBanner offlineText={t('crate.sets.offline')} />
          {isReadOnly && <ReadOnlyBanner subject='set' />}
        </>
      }
      footer={records.length > 0 && <OpenTonightButton set={set} variant='primary' size='large' />}
      emptyState={
        <EmptyState icon='view-grid-plus-outline' title={t('crate.set.emptyTitle')} text={t('crate.set.emptyText')}>
          <Button label={t('crate.set.chooseRecords')} variant='primary' onPress={openRecordPicker} />
        </EmptyState>
      }
    />
  )
}

export function SetScreen () {
  return <RouteSet Content={SetDetail} />
}
