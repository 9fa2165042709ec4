import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { Button, IconButton } from '#guest/components/common/button.jsx'
import { NicknameSheet } from '#guest/components/common/nickname-sheet.jsx'
import { BoothHeader } from '#guest/components/layout/booth-header.jsx'
import { Page } from '#guest/components/layout/page.jsx'
import { TabBar } from '#guest/components/layout/tab-bar.jsx'
import { NowPlayingPanel } from '#guest/components/live/now-playing-panel.jsx'
import { BadgeList } from '#guest/components/status/badge-list.jsx'
import { GuestCues } from '#guest/components/status/guest-cues.jsx'
import { PublicCueList } from '#guest/components/status/public-cue-list.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectBooth } from '#guest/store/booth.js'
import { preferencesChanged, selectIsChimeMuted, selectNickname } from '#guest/store/preferences.js'
import { selectNowPlaying, selectPlayedCues, selectQueueEntries } from '#guest/store/queue.js'
import textStyles from '#guest/styles/text.module.css'
import { formatClockTime } from '#shared/text/format.js'

import styles from './status-page.module.css'

function HeaderActions () {
  const t = useTranslator()
  const dispatch = useDispatch()
  const { isQuietRoom, tipUrl } = useSelector(selectBooth)
  const isChimeMuted = useSelector(selectIsChimeMuted)
  return (
    <div className={styles.actions}>
      {!isQuietRoom && (
        <IconButton
          icon={isChimeMuted ? mdiBellOffOutline : mdiBellRingOutline}
          label={t('header.chime')}
          aria-pressed={!isChimeMuted}
          onClick={() => dispatch(preferencesChanged({ isChimeMuted: !isChimeMuted }))}
        />
      )}
      {tipUrl && <Button as='a' href={tipUrl} target='_blank' rel='noreferrer'>{t('header.tip')}</Button>}
    </div>
  )
}

function NicknameRow () {
  const t = useTranslator()
  const nickname = useSelector(selectNickname)
  const [isEditing, setIsEditing] = useState(false)
  return nickname && (
    <div className={styles.nickname}>
      <p className={textStyles.secondary}>{t('nickname.current', { nickname })}</p>
      <Button onClick={() => setIsEditing(true)}>{t('nickname.change')}</Button>
      {isEditing && <NicknameSheet onClose={() => setIsEditing(false)} />}
    </div>
  )
}

export function StatusPage () {
  const t = useTranslator()
  const { timeZone } = useSelector(selectBooth)
  const nowPlaying = useSelector(selectNowPlaying)
  const queueEntries = useSelector(selectQueueEntries)
  const playedCues = useSelector(selectPlayedCues)
  return (
    <Page header={<BoothHeader actions={<HeaderActions />} />} dock={<TabBar />}>
      {nowPlaying && <NowPlayingPanel nowPlaying={nowPlaying} />}
      <div className={styles.sections}>
        <GuestCues />
        <PublicCueList title={t('status.queue')} cues={queueEntries} getRowLabel={(cue, index) => String(index + 1).padStart(2, '0')} />
        <BadgeList />
        <PublicCueList
          title={t('status.playedTonight')}
          cues={[...playedCues].reverse()}
          getRowLabel={(cue) => formatClockTime({ timeMs: cue.startedAtMs, timeZone })}
        />
        <NicknameRow />
      </div>
    </Page>
  )
}
