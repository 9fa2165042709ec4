// Adds the confirmed albums to the crate, with one shelf location for all of them.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { ErrorBanner } from '#booth/components/common/banner.jsx'
import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { TextEntrySheet } from '#booth/components/crate/text-entry-sheet.jsx'
import { UpgradeBanner } from '#booth/components/plan/upgrade-controls.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useRemainingRecordCount } from '#booth/hooks/use-imports.js'
import { useStartImport } from '#booth/hooks/use-start-import.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'
import { truncateText } from '#shared/text/user-text.js'

const MAX_LOCATION_LABEL_LENGTH = 6

function formatShortLocation (text) {
  const shortText = truncateText({ text, maxLength: MAX_LOCATION_LABEL_LENGTH })
  return shortText === text ? text : `${shortText}…`
}

export function ReviewFooter ({ albums, shelfLocation, onChangeShelfLocation }) {
  const { t } = useTranslation()
  const isOnline = useSelector(selectIsOnline)
  const remainingCount = useRemainingRecordCount()
  const startImport = useStartImport('importShelfRecords')
  const [isLocationOpen, setIsLocationOpen] = useState(false)

  const [addAlbums, { isPending, error }] = useAsyncAction(() => (
    // A catalog's year can be that of a reissue. Left empty, the lookup fills in the original year.
    startImport({ records: albums.map((album) => ({ ...album, year: null, shelfLocation })) })
  ), { hasInlineError: true })

  return (
    <>
      <ErrorBanner error={error} />
      {albums.length > remainingCount && <UpgradeBanner reason='records' text={t('shelf.review.overLimit', { count: remainingCount })} />}
      <ButtonRow>
        <Button
          size='large'
          icon='map-marker-outline'
          label={shelfLocation ? formatShortLocation(shelfLocation) : t('shelf.location.button')}
          onPress={() => setIsLocationOpen(true)}
        />
        <Button
          variant='primary'
          size='large'
          label={albums.length > 0 ? t('shelf.review.add', { count: albums.length }) : t('shelf.review.addNone')}
          isPending={isPending}
          isDisabled={albums.length === 0 || !isOnline}
          style={styles.submit}
          onPress={() => addAlbums()}
        />
      </ButtonRow>
      <TextEntrySheet
        isOpen={isLocationOpen}
        title={t('shelf.location.title')}
        label={t('shelf.location.title')}
        hintText={t('shelf.location.hint')}
        schema={recordFieldsSchema.shape.shelfLocation}
        initialText={shelfLocation ?? ''}
        submitLabel={t('common.save')}
        onSave={onChangeShelfLocation}
        onClose={() => setIsLocationOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  submit: { flexGrow: 1 }
})
