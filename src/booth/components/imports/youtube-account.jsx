// The operator's own YouTube playlists.

import { useTranslation } from 'react-i18next'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { CheckMark, ListRow } from '#booth/components/common/list-row.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { formatYoutubePlaylistLink } from '#shared/imports/playlist-link.js'

function ConnectSection ({ onConnect }) {
  const { t } = useTranslation()
  const { backend, adapters } = useServices()
  const [connectAccount, { isPending, error }] = useAsyncAction(async () => {
    const accessToken = await adapters.youtubeAuth.fetchAccessToken()
    if (!accessToken) return
    const { playlists } = await backend.callFunction('fetchYoutubePlaylists', { accessToken })
    onConnect(playlists)
  }, { hasInlineError: true })

  return (
    <FramedSection title={t('imports.playlist.ownPlaylists')}>
      <AppText variant='secondary' color='textMuted'>{t('imports.playlist.connectHint')}</AppText>
      <ErrorBanner error={error} />
      <Button label={t('imports.playlist.connect')} icon='youtube' isPending={isPending} onPress={connectAccount} />
    </FramedSection>
  )
}

function PlaylistRow ({ playlist: { playlistId, name, songCount, coverUrl }, selectedLink, onSelect }) {
  const { t } = useTranslation()
  const link = formatYoutubePlaylistLink(playlistId)
  return (
    <RecordRow
      record={{ artist: playlistId, title: name, coverUrl }}
      detail={t('imports.playlist.songCount', { count: songCount })}
      isFramed
      role='radio'
      aria-checked={link === selectedLink}
      trailing={<CheckMark isChecked={link === selectedLink} />}
      onPress={() => onSelect(link)}
    />
  )
}

/** playlists is null until the account is connected. onSelect receives the link of the chosen playlist. */
export function YoutubeAccount ({ playlists, onPlaylistsChange, ...selectionProps }) {
  const { t } = useTranslation()
  const { adapters } = useServices()
  const [disconnectAccount, { isPending }] = useAsyncAction(() => adapters.youtubeAuth.revokeAccess().then(() => onPlaylistsChange(null)))

  if (!playlists) return <ConnectSection onConnect={onPlaylistsChange} />
  return (
    <FramedSection title={t('imports.playlist.ownPlaylists')} hasRows>
      {playlists.length === 0 && <ListRow label={t('imports.playlist.noPlaylists')} color='textMuted' />}
      {playlists.map((playlist) => <PlaylistRow key={playlist.playlistId} playlist={playlist} {...selectionProps} />)}
      <Button label={t('imports.playlist.disconnect')} variant='text' isPending={isPending} onPress={disconnectAccount} />
    </FramedSection>
  )
}
