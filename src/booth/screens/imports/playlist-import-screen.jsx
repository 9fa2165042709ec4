// Imports an Apple Music or YouTube Music playlist from its link, or from the operator's YouTube account.

import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useParams } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { FormField } from '#booth/components/common/form-field.jsx'
import { AppleImportAllowance } from '#booth/components/imports/apple-import-allowance.jsx'
import { OfflineImportBanner } from '#booth/components/imports/offline-import-banner.jsx'
import { YoutubeAccount } from '#booth/components/imports/youtube-account.jsx'
import { YoutubeNotice } from '#booth/components/imports/youtube-notice.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { useStartImport } from '#booth/hooks/use-start-import.js'
import { getErrorText } from '#booth/i18n/error-text.js'
import { getUpgradeReason } from '#booth/store/upgrade.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'
import { parsePlaylistLink } from '#shared/imports/playlist-link.js'
import { playlistLinkSchema } from '#shared/schemas/import.js'

const LINK_ERROR_CODES = [
  ERROR_CODES.INVALID_PLAYLIST_LINK, ERROR_CODES.UNSUPPORTED_PLAYLIST, ERROR_CODES.PLAYLIST_NOT_FOUND, ERROR_CODES.PLAYLIST_PRIVATE,
  ERROR_CODES.PLAYLIST_EMPTY
]

export function PlaylistImportScreen () {
  const { t } = useTranslation()
  const { kind } = useParams()
  const { youtubeAuth } = useServices().adapters
  const startImport = useStartImport('importPlaylist')
  const [ownPlaylists, setOwnPlaylists] = useState(null)
  const { control, handleSubmit, setValue } = useForm({ resolver: zodResolver(playlistLinkSchema), defaultValues: { link: '' } })
  const currentLink = useWatch({ control, name: 'link' })
  const [submittedLink, setSubmittedLink] = useState(null)

  const [importPlaylist, status] = useAsyncAction(async ({ link }) => {
    setSubmittedLink(currentLink)
    // A malformed link is refused without a round trip.
    parsePlaylistLink({ kind, link })
    const accessToken = ownPlaylists ? await youtubeAuth.fetchAccessToken() : null
    await startImport({ kind, link, accessToken })
  }, { hasInlineError: true })

  const submitForm = handleSubmit(importPlaylist)
  const error = currentLink === submittedLink && !getUpgradeReason(status.error) ? status.error : null
  const isLinkError = LINK_ERROR_CODES.includes(getErrorCode(error))
  const footer = <Button label={t('imports.playlist.submit')} variant='primary' size='large' isPending={status.isPending} onPress={submitForm} />

  return (
    <Screen title={t(`imports.titles.${kind}`)} footer={footer}>
      {error && !isLinkError ? <ErrorBanner error={error} /> : <OfflineImportBanner />}
      <ScreenScroll header={kind === 'apple' && <AppleImportAllowance />}>
        <AppText color='textMuted'>{t('imports.playlist.intro')}</AppText>
        <FormField
          control={control}
          name='link'
          label={t('imports.playlist.link')}
          icon='link-variant'
          placeholder={kind === 'apple' ? 'music.apple.com/…' : 'music.youtube.com/…'}
          hintText={t(`imports.playlist.linkHints.${kind}`)}
          inputMode='url'
          autoCapitalize='none'
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint='go'
          onSubmitEditing={submitForm}
          {...(isLinkError && { errorText: getErrorText({ t, error }) })}
        />
        {kind === 'youtube' && youtubeAuth && (
          <YoutubeAccount
            playlists={ownPlaylists}
            selectedLink={currentLink}
            onPlaylistsChange={setOwnPlaylists}
            onSelect={(link) => setValue('link', link, { shouldValidate: true })}
          />
        )}
        {kind === 'youtube' && <YoutubeNotice />}
      </ScreenScroll>
    </Screen>
  )
}
