// Links a record to another catalog album, when its lookup found none or the wrong one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { CatalogSearch } from '#booth/components/add/catalog-search.jsx'
import { MatchSheet } from '#booth/components/add/match-sheet.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { showToast } from '#booth/components/common/toast.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { RouteRecord } from '#booth/components/record/route-record.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useScreen } from '#booth/hooks/use-screen.js'
import { PATHS } from '#booth/routes.js'
import { updateRecord } from '#booth/store/crate-edits.js'
import { SPACE } from '#shared/theme/tokens.js'

function RecordMatcher ({ record }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { closeScreen } = useScreen()
  const recordId = record.id
  const [sheet, setSheet] = useState({ candidate: null, isOpen: false })

  const [applyMatch] = useAsyncAction(async (fields) => {
    await dispatch(updateRecord({ recordId, fields }))
    showToast({ text: t('add.match.updated') })
    closeScreen()
  })

  return (
    <Screen title={t('add.match.title')}>
      <RecordRow isFramed record={record} style={styles.record} />
      <CatalogSearch
        initialText={`${record.artist} ${record.title}`}
        fallbackAction={
          <Button label={t('add.match.editByHand')} onPress={() => navigate(generatePath(PATHS.editRecord, { recordId }), { replace: true })} />
        }
        renderAlbum={(album) => (
          <RecordRow
            record={album}
            trailing={<Icon name='chevron-right' color='textMuted' />}
            onPress={() => setSheet({ candidate: album, isOpen: true })}
          />
        )}
      />
      {sheet.candidate && <MatchSheet {...sheet} record={record} onConfirm={applyMatch} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  )
}

export function MatchRecordScreen () {
  return <RouteRecord Content={RecordMatcher} />
}

const styles = StyleSheet.create({
  record: { paddingHorizontal: SPACE.lg, paddingTop: 0, paddingBottom: SPACE.md }
})
