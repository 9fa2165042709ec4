import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { AddMenuSheet } from '#booth/components/crate/add-menu-sheet.jsx'
import { ReadOnlyBanner, SyncBanner } from '#booth/components/crate/crate-banners.jsx'
import { RecordListScreen } from '#booth/components/crate/record-list-screen.jsx'
import { RunningImportStrip } from '#booth/components/imports/running-import-strip.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { PATHS } from '#booth/routes.js'
import { selectBooth } from '#booth/store/account.js'
import { selectIsAtLimit, selectIsCrateLoaded, selectReadOnlyRecordIds, selectRecords } from '#booth/store/crate.js'
import { upgradeOpened } from '#booth/store/upgrade.js'

function EmptyCrate ({ onAdd }) {
  const { t } = useTranslation()
  const boothName = useSelector((state) => selectBooth(state)?.name)
  const illustration = <CoverWithDisc record={{ artist: boothName, title: '' }} size={132} />
  return (
    <EmptyState illustration={illustration} title={t('crate.empty.title')} text={t('crate.empty.text')}>
      <Button label={t('crate.add.title')} icon='plus' variant='primary' onPress={onAdd} />
    </EmptyState>
  )
}

export function CrateScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { isCompact } = useLayout()
  const records = useSelector(selectRecords)
  const isLoaded = useSelector(selectIsCrateLoaded)
  const isAtLimit = useSelector((state) => selectIsAtLimit(state, 'records'))
  const readOnlyCount = useSelector(selectReadOnlyRecordIds).size
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false)

  const openAddMenu = () => setIsAddMenuOpen(true)
  const openAddScreen = (path) => isAtLimit ? dispatch(upgradeOpened('records')) : navigate(path)

  return (
    <>
      <RecordListScreen
        title={t('crate.title')}
        records={records}
        actions={
          <>
            <Button label={t('crate.sets.title')} size='small' onPress={() => navigate(PATHS.sets)} />
            <Button label={t('crate.add.button')} icon={isCompact ? null : 'plus'} variant='primary' size='small' onPress={openAddMenu} />
          </>
        }
        banners={
          <>
            <RunningImportStrip />
            <SyncBanner />
            {!isLoaded && records.length > 0 && <Banner icon='cloud-download-outline' text={t('crate.sync.downloading')} />}
            {readOnlyCount > 0 && <ReadOnlyBanner subject='records' count={readOnlyCount} />}
          </>
        }
        searchAccessory={
          <IconButton icon='barcode-scan' label={t('crate.list.scan')} color='textMuted' onPress={() => openAddScreen(PATHS.barcode)} />
        }
        emptyState={<EmptyCrate onAdd={openAddMenu} />}
      />
      <AddMenuSheet isOpen={isAddMenuOpen} onSelect={openAddScreen} onClose={() => setIsAddMenuOpen(false)} />
    </>
  )
}
