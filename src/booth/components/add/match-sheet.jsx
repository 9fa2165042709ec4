// Shows what a catalog album would change in a record, and lets the owner pick the changes.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner, ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { CheckRow } from '#booth/components/common/list-row.jsx'
import { SheetRows } from '#booth/components/common/menu-sheet.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { SkeletonRows } from '#booth/components/common/skeleton.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'
import { useLookUpAlbumQuery } from '#booth/store/catalog.js'
import { getMatchChanges, getMatchFields } from '#shared/crate/match-changes.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { SourceLinks } from './source-links.jsx'

const COVER_SIZE = 56

function formatValue ({ t, name, fields }) {
  if (name === 'name') return formatDetails([fields.artist, fields.title])
  if (name === 'tracks') return t('add.trackCount', { count: fields.tracks.length })
  return [fields[name]].flat().join(', ') || t('add.match.none')
}

function ChangeRow ({ name, record, album, isChecked, onPress }) {
  const { t } = useTranslation()
  const rowProps = { label: t(`add.match.changes.${name}`), isChecked, onPress }
  if (name !== 'cover') return <CheckRow {...rowProps} detail={[record, album].map((fields) => formatValue({ t, name, fields })).join(' → ')} />

  const covers = (
    <View style={styles.covers}>
      <Cover record={record} size={COVER_SIZE} />
      <Icon name='arrow-right' size={16} color='textMuted' />
      <Cover record={album} size={COVER_SIZE} />
    </View>
  )
  return <CheckRow {...rowProps} accessory={covers} />
}

function MatchForm ({ record, album, onConfirm }) {
  const { t } = useTranslation()
  const [choicesByName, setChoicesByName] = useState({})
  const changes = getMatchChanges({ record, album })
  const changeNames = changes.filter(({ name, isSuggested }) => choicesByName[name] ?? isSuggested).map(({ name }) => name)
  const toggleChange = (name) => setChoicesByName({ ...choicesByName, [name]: !changeNames.includes(name) })

  return (
    <>
      <AppText variant='secondary' color='textMuted'>{t(changes.length > 0 ? 'add.match.pickChanges' : 'add.match.noChanges')}</AppText>
      <SheetRows>
        {changes.map(({ name }) => (
          <ChangeRow key={name} name={name} record={record} album={album} isChecked={changeNames.includes(name)} onPress={() => toggleChange(name)} />
        ))}
      </SheetRows>
      <Button variant='primary' size='large' label={t('add.match.confirm')} onPress={() => onConfirm(getMatchFields({ album, changeNames }))} />
      <SourceLinks sourceLinks={album.sourceLinks} />
    </>
  )
}

/** candidate is a search result. onConfirm(fields) runs once the sheet has closed. */
export function MatchSheet ({ isOpen, record, candidate, onConfirm, onClose }) {
  const { t } = useTranslation()
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  const { appleAlbumId, appleStorefront, deezerAlbumId, discogsId } = candidate
  const { currentData, error, isFetching, refetch } = useLookUpAlbumQuery({ appleAlbumId, appleStorefront, deezerAlbumId, discogsId })
  const album = currentData?.album

  return (
    <Sheet isOpen={isOpen} eyebrow={candidate.artist} title={candidate.title} onClose={onClose} onHidden={handleHidden}>
      {isFetching ? <SkeletonRows rowCount={3} /> : <ErrorBanner error={error} onRetry={() => refetch()} />}
      {album === null && <Banner text={t('add.match.removed')} />}
      {album && <MatchForm record={record} album={album} onConfirm={(fields) => closeThenRun(() => onConfirm(fields))} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs }
})
