import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { BpmChip, BpmReadout } from '#booth/components/bpm/bpm-controls.jsx'
import { BpmSheet } from '#booth/components/bpm/bpm-sheet.jsx'
import { useRoomBpm } from '#booth/components/bpm/use-room-bpm.js'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { PinnedBanners } from '#booth/components/common/pinned-banners.jsx'
import { CueList } from '#booth/components/cue/cue-list.jsx'
import { NowPlayingCard } from '#booth/components/cue/now-playing-card.jsx'
import { WindowBanner, WindowToggle } from '#booth/components/cue/window-controls.jsx'
import { InboxButton } from '#booth/components/inbox/inbox-button.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { MissedTicketsBanner } from '#booth/components/printer/ticket-status.jsx'
import { useCueWindow } from '#booth/hooks/use-cue-window.js'
import { useCueWithRecord } from '#booth/hooks/use-cue-with-record.js'
import { PATHS } from '#booth/routes.js'
import { selectPlayingCue } from '#booth/store/queue.js'

export function CueScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const cueWindow = useCueWindow()
  const roomBpm = useRoomBpm()
  const playingCue = useCueWithRecord(useSelector(selectPlayingCue))
  const [isBpmSheetOpen, setIsBpmSheetOpen] = useState(false)
  const bpmProps = { roomBpm, onOpenSheet: () => setIsBpmSheetOpen(true) }
  const isBpmOnCard = Boolean(playingCue) && roomBpm.status !== 'denied'

  const actions = (
    <>
      <IconButton icon='qrcode' label={t('qr.show')} onPress={() => navigate(PATHS.qrCode)} />
      <InboxButton />
      <WindowToggle {...cueWindow} />
    </>
  )
  const listHeader = (
    <>
      {playingCue && <NowPlayingCard cue={playingCue} bpmReadout={isBpmOnCard && <BpmReadout {...bpmProps} />} />}
      {!isBpmOnCard && <BpmChip {...bpmProps} />}
    </>
  )

  return (
    <Screen title={t('cue.title')} actions={actions}>
      <PinnedBanners>
        <WindowBanner {...cueWindow} />
        <MissedTicketsBanner />
      </PinnedBanners>
      <CueList header={listHeader} />
      <BpmSheet isOpen={isBpmSheetOpen} roomBpm={roomBpm} onClose={() => setIsBpmSheetOpen(false)} />
    </Screen>
  )
}
