// Links a record to another catalog album, when its lookup found none or the wrong one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { generatePath, useNavigate, useParams } from 'react-router-native'

import { CatalogSearch } from '#booth/components/add/catalog-search.jsx'
import { MatchSheet } from '#booth/components/add/match-sheet.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { PATHS } from '#booth/routes.js'
import { updateRecord } from '#booth/store/crate-edits.js'
import { selectRecordById } from '#booth/store/crate.js'
import { SPACE } from '#shared/theme/tokens.js'

export function MatchRecordScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { recordId } = useParams()
  const record = useSelector((state) => selectRecordById(state, recordId))
  const [sheet, setSheet] = useState({ candidate: null, isOpen: false })

  const [applyMatch] = useAsyncAction(async (fields) => {
    await dispatch(updateRecord({ recordId, fields }))
    showToast({ text: t('add.match.updated') })
    navigate(-1)
  })

  if (!record) return <Screen title={t('add.match.title')}><Banner text={t('errors.RECORD_NOT_FOUND')} /></Screen>
  return (
    <Screen title={t('add.match.title')}>
      <RecordRow isFramed record={record} style={styles.record} />
      <CatalogSearch
        initialText={`${record.artist} ${record.title}`}
        fallbackAction={<Button label={t('add.match.editByHand')} onPress={() => navigate(generatePath(PATHS.editRecord, { recordId }), { replace: true })} />}
        renderAlbum={(album) => (
          <RecordRow record={album} trailing={<Icon name='chevron-right' color='textMuted' />} onPress={() => setSheet({ candidate: album, isOpen: true })} />
        )}
      />
      {sheet.candidate && <MatchSheet {...sheet} record={record} onConfirm={applyMatch} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  record: { paddingHorizontal: SPACE.lg, paddingTop: 0, paddingBottom: SPACE.md }
})
