import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { OperatorCueActions } from '#booth/components/cue/operator-cue-actions.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { getSide } from '#shared/crate/track-positions.js'
import { formatDuration } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { TrackRow } from './track-row.jsx'

/** The tracks, with a line between sides. Pressing one shows the actions that play or cue it. */
export function TracklistSection ({ record: { id: recordId, tracks }, onEdit }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const [expandedPosition, setExpandedPosition] = useState(null)

  return (
    <FramedSection title={t('crate.fields.tracks')} hasRows>
      {tracks.map(({ position, title, durationSec }, trackIndex) => {
        const nextTrack = tracks[trackIndex + 1]
        const isLastOfSide = !nextTrack || getSide(nextTrack.position) !== getSide(position)
        const isExpanded = position === expandedPosition
        return (
          <View key={position} style={isLastOfSide && styles.sideEnd}>
            <TrackRow
              position={position}
              title={title}
              durationText={durationSec ? formatDuration(durationSec) : ''}
              aria-expanded={isExpanded}
              onPress={() => setExpandedPosition(isExpanded ? null : position)}
            />
            {isExpanded && <View style={styles.actions}><OperatorCueActions recordId={recordId} trackPosition={position} /></View>}
          </View>
        )
      })}
      <ListRow icon='playlist-edit' label={t(tracks.length > 0 ? 'crate.record.editTracks' : 'crate.record.addTracks')} onPress={onEdit} />
    </FramedSection>
  )
}

const useStyles = createStylesHook((colors) => ({
  sideEnd: { marginBottom: SPACE.xs, paddingBottom: SPACE.xs, borderBottomWidth: 1, borderColor: colors.divider },
  actions: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }
}))
