// The tracklist form. One track is expanded at a time, so a box set stays readable and quick to render.

import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useFieldArray, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { RecordFormScreen } from '#booth/components/record/record-form-screen.jsx'
import { RouteRecord } from '#booth/components/record/route-record.jsx'
import { TrackEditor } from '#booth/components/record/track-editor.jsx'
import { TrackRow } from '#booth/components/record/track-row.jsx'
import { MAX_TRACK_COUNT } from '#shared/crate/crate-limits.js'
import { getNextPosition, getNextSidePosition, getSide } from '#shared/crate/track-positions.js'
import { formatTrackForm, tracksFormSchema } from '#shared/schemas/record-form.js'

function TracksForm ({ record }) {
  const { t } = useTranslation()
  const form = useForm({ resolver: zodResolver(tracksFormSchema), defaultValues: { tracks: record.tracks.map(formatTrackForm) } })
  const { control } = form
  const { fields, append, remove, update } = useFieldArray({ control, name: 'tracks' })
  const trackValues = useWatch({ control, name: 'tracks' })
  const tracks = fields.map((field, trackIndex) => ({ ...field, ...trackValues[trackIndex] }))
  const [expandedIndex, setExpandedIndex] = useState(null)
  const canAddTrack = tracks.length < MAX_TRACK_COUNT
  const nextSidePosition = getNextSidePosition(tracks)

  function addTrack (position = getNextPosition(tracks)) {
    append(formatTrackForm({ position, title: '' }), { shouldFocus: false })
    setExpandedIndex(tracks.length)
  }

  function expandNextTrack () {
    if (expandedIndex < tracks.length - 1) setExpandedIndex(expandedIndex + 1)
    else if (canAddTrack && tracks[expandedIndex].title) addTrack()
  }

  // The positions stay in order, and the two tracks exchange them.
  function moveTrack (targetIndex) {
    const [movedTrack, displacedTrack] = [trackValues[expandedIndex], trackValues[targetIndex]]
    update(targetIndex, { ...movedTrack, position: displacedTrack.position })
    update(expandedIndex, { ...displacedTrack, position: movedTrack.position })
    setExpandedIndex(targetIndex)
  }

  function removeTrack () {
    remove(expandedIndex)
    setExpandedIndex(null)
  }

  const addButton = <Button label={t('crate.tracks.add')} icon='plus' onPress={() => addTrack()} />
  return (
    <RecordFormScreen
      recordId={record.id}
      form={form}
      title={t('crate.fields.tracks')}
      onInvalid={(errors) => setExpandedIndex(errors.tracks.findIndex(Boolean))}
    >
      <View>
        {tracks.map(({ id, position, title, durationSec }, trackIndex) => trackIndex === expandedIndex
          ? (
            <TrackEditor
              key={id}
              control={control}
              trackIndex={trackIndex}
              trackCount={tracks.length}
              isNew={!title}
              onMove={moveTrack}
              onRemove={removeTrack}
              onSubmit={expandNextTrack}
            />
            )
          : (
            <TrackRow
              key={id}
              position={position}
              title={title || t('crate.tracks.untitled')}
              durationText={durationSec}
              onPress={() => setExpandedIndex(trackIndex)}
            />
            )
        )}
      </View>
      {tracks.length === 0 && (
        <EmptyState icon='playlist-music-outline' title={t('crate.tracks.emptyTitle')} text={t('crate.tracks.emptyText')}>{addButton}</EmptyState>
      )}
      {tracks.length > 0 && canAddTrack && (
        <ButtonRow>
          {addButton}
          {Boolean(nextSidePosition) && (
            <Button label={t('crate.tracks.startSide', { side: getSide(nextSidePosition) })} onPress={() => addTrack(nextSidePosition)} />
          )}
        </ButtonRow>
      )}
    </RecordFormScreen>
  )
}

export function EditTracksScreen () {
  return <RouteRecord Content={TracksForm} />
}
