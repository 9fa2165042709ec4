// Chooses the album of one candidate from the catalogs, or takes its name as typed.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CatalogSearch } from '#booth/components/add/catalog-search.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { SPACE } from '#shared/theme/tokens.js'

import { CandidateNameSheet } from './candidate-name-sheet.jsx'
import { SpineStrip } from './spine-strip.jsx'

export function CandidateCorrection ({ photo, candidate, onChoose, onClose }) {
  const { t } = useTranslation()
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false)
  const typeInButton = <Button icon='keyboard-outline' label={t('shelf.correction.typeIn')} onPress={() => setIsNameSheetOpen(true)} />
  return (
    <Screen title={t('shelf.correction.title')} footer={typeInButton} onBack={onClose}>
      <View style={styles.strip}><SpineStrip photo={photo} candidate={candidate} /></View>
      <CatalogSearch
        initialText={candidate.phrases.join(' ')}
        renderAlbum={(album) => <RecordRow record={album} onPress={() => onChoose(album)} />}
      />
      <CandidateNameSheet isOpen={isNameSheetOpen} candidate={candidate} onSubmit={onChoose} onClose={() => setIsNameSheetOpen(false)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  strip: { paddingBottom: SPACE.md }
})
