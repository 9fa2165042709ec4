import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { CheckMark } from '#booth/components/common/list-row.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { selectReadOnlyRecordIds } from '#booth/store/crate.js'
import { selectPlayingCue } from '#booth/store/queue.js'
import { getMatchedTrack } from '#shared/search/matched-track.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

/** isChecked is undefined outside selection mode. A record that matches query by a track shows that track. */
export const CrateRow = memo(function CrateRow ({ record, query, isChecked, onPress, onLongPress }) {
  const { t } = useTranslation()
  const { isCompact } = useLayout()
  const isSelectable = isChecked !== undefined
  const isPlaying = useSelector((state) => selectPlayingCue(state)?.recordId === record.id)
  const isReadOnly = useSelector((state) => selectReadOnlyRecordIds(state).has(record.id))

  const matchedTrack = query ? getMatchedTrack({ record, query }) : null
  const detail = formatDetails(matchedTrack ? [`${matchedTrack.position} ${matchedTrack.title}`, record.artist] : [record.artist, record.year])
  // In a compact pane the check box takes the width of the captions.
  const captions = isCompact && isSelectable
    ? []
    : [record.bpm && t('common.bpm', { bpm: Math.round(record.bpm) }), record.shelfLocation].filter(Boolean)
  const statuses = [
    isPlaying && { icon: 'volume-high', color: 'accentText', label: t('cue.nowPlaying') },
    !record.isAvailable && { icon: 'eye-off-outline', color: 'textMuted', label: t('crate.status.hidden') },
    isReadOnly && { icon: 'lock-outline', color: 'textMuted', label: t('crate.status.readOnly') }
  ].filter(Boolean)

  return (
    <RecordRow
      record={record}
      detail={detail}
      titleColor={isPlaying ? 'accentText' : 'text'}
      aria-label={[record.title, detail, ...captions, ...statuses.map((status) => status.label)].join(', ')}
      {...(isSelectable && { role: 'checkbox', 'aria-checked': isChecked, leading: <CheckMark isChecked={isChecked} /> })}
      trailing={
        <View style={styles.trailing}>
          <View style={styles.statuses}>
            {statuses.map(({ icon, color }) => <Icon key={icon} name={icon} size={14} color={color} />)}
          </View>
          {captions.map((caption, index) => (
            <AppText key={index} variant='caption' color='textMuted' isAccessory numberOfLines={1}>{caption}</AppText>
          ))}
        </View>
      }
      onPress={() => onPress(record.id)}
      onLongPress={() => onLongPress(record.id)}
    />
  )
})

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', maxWidth: '24%' },
  statuses: { flexDirection: 'row', gap: SPACE.xs }
})
