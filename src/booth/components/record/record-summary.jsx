// The top of the record screen: the cover, the names, and the figures that an operator looks for first.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { selectPlayingCue } from '#booth/store/queue.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

const COVER_SIZE = 176
const COMPACT_COVER_SIZE = 140
// A longer value, such as a shelf location in words, does not fit beside the cover in the display font.
const MAX_HEADLINE_LENGTH = 5

function Figure ({ label, value }) {
  if (!value) return null
  return (
    <View accessible>
      <AppText variant='label' color='textMuted'>{label}</AppText>
      <AppText variant={String(value).length > MAX_HEADLINE_LENGTH ? 'secondaryStrong' : 'headline'}>{value}</AppText>
    </View>
  )
}

export function RecordSummary ({ record }) {
  const { t } = useTranslation()
  const { isCompact } = useLayout()
  const isPlaying = useSelector(selectPlayingCue)?.recordId === record.id

  return (
    <>
      <View style={styles.coverRow}>
        <CoverWithDisc record={record} size={isCompact ? COMPACT_COVER_SIZE : COVER_SIZE} isSpinning={isPlaying} />
        <View style={styles.figures}>
          <Figure label={t('crate.record.shelf')} value={record.shelfLocation} />
          <Figure label={t('crate.fields.bpm')} value={Math.round(record.bpm)} />
        </View>
      </View>
      <View style={styles.names}>
        {isPlaying && <AppText variant='label' color='accentText'>{t('cue.nowPlaying')}</AppText>}
        <AppText variant='headline' role='heading'>{record.title}</AppText>
        <AppText variant='bodyStrong'>{record.artist}</AppText>
        {Boolean(record.year || record.genre) && (
          <AppText variant='secondary' color='textMuted'>{formatDetails([record.year, record.genre])}</AppText>
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  coverRow: { flexDirection: 'row', gap: SPACE.xl },
  figures: { flex: 1, justifyContent: 'center', gap: SPACE.lg },
  names: { gap: SPACE.xs }
})
