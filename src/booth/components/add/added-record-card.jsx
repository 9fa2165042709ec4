// The record that was just typed in. Its cover, year and tracks appear as the lookup finds them.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { PATHS } from '#booth/routes.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { formatDetails, formatDuration } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { SourceLinks } from './source-links.jsx'

/** Returns 'matched', 'unmatched', or why the lookup is still open: 'searching', 'offline' or 'retrying'. */
export function getLookupStatus ({ record, isOnline }) {
  if (record.enrichmentStatus === 'matched') return 'matched'
  if (record.enrichmentStatus !== 'pending') return 'unmatched'
  if (record.nextLookup?.failureCount > 0) return 'retrying'
  return isOnline ? 'searching' : 'offline'
}

function TrackLine ({ track }) {
  return (
    <View accessible style={styles.track}>
      <AppText variant='secondary' color='textMuted' isAccessory style={styles.position}>{track.position}</AppText>
      <AppText variant='secondary' numberOfLines={1} style={styles.fill}>{track.title}</AppText>
      {Boolean(track.durationSec) && <AppText variant='secondary' color='textMuted' isAccessory>{formatDuration(track.durationSec)}</AppText>}
    </View>
  )
}

export function AddedRecordCard ({ record }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const status = getLookupStatus({ record, isOnline: useSelector(selectIsOnline) })
  const details = formatDetails([record.year, record.genre, record.bpm && t('common.bpm', { bpm: record.bpm })])
  const statusText = status === 'matched' ? details : t(`add.lookup.${status}`)
  useAnnouncement(formatDetails([record.title, statusText]))
  const openPath = (path) => navigate(generatePath(path, { recordId: record.id }))

  return (
    <FramedSection title={t('add.typeIn.justAdded')}>
      <Touchable style={styles.summary} onPress={() => openPath(PATHS.record)}>
        <CoverWithDisc record={record} size={72} isSpinning={status === 'searching'} />
        <View aria-live='polite' style={styles.fill}>
          <AppText variant='bodyStrong' numberOfLines={2}>{record.title}</AppText>
          <AppText variant='secondary' numberOfLines={1}>{record.artist}</AppText>
          <AppText variant='caption' color='textMuted'>{statusText}</AppText>
        </View>
      </Touchable>
      {record.tracks.map((track) => <TrackLine key={track.position} track={track} />)}
      {status !== 'matched' && status !== 'searching' && <AppText variant='secondary' color='textMuted'>{t(`add.lookupHelp.${status}`)}</AppText>}
      {status === 'unmatched' && (
        <ButtonRow>
          <Button label={t('add.typeIn.findMatch')} onPress={() => openPath(PATHS.matchRecord)} />
          <Button label={t('common.edit')} onPress={() => openPath(PATHS.editRecord)} />
        </ButtonRow>
      )}
      <SourceLinks sourceLinks={record.sourceLinks} />
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.xs },
  track: { flexDirection: 'row', gap: SPACE.sm },
  position: { minWidth: 26 },
  fill: { flex: 1 }
})
