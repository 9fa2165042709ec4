// One candidate: its spine from the photo, above the album that it appears to be.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { CheckMark, ListRow } from '#booth/components/common/list-row.jsx'
import { RecordRow } from '#booth/components/common/record-row.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { SpineStrip } from './spine-strip.jsx'

function AlbumRow ({ candidate: { number, album, status }, onToggle, onCorrect }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const isConfirmed = status === 'confirmed'
  const rowProps = status === 'inCrate'
    ? { trailing: <AppText variant='label' color='success' isAccessory>{t('add.search.inCrate')}</AppText> }
    : { trailing: <CheckMark isChecked={isConfirmed} />, role: 'checkbox', 'aria-checked': isConfirmed, onPress: onToggle }
  return (
    <View style={styles.albumLine}>
      <RecordRow record={album} isFramed style={styles.album} {...rowProps} />
      <IconButton icon='pencil-outline' color='textMuted' label={t('shelf.review.correct', { number })} onPress={onCorrect} />
    </View>
  )
}

export function CandidateRow ({ photo, candidate, onToggle, onCorrect }) {
  const styles = useStyles()
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <SpineStrip photo={photo} candidate={candidate} />
      <View style={styles.content}>
        {candidate.album
          ? <AlbumRow candidate={candidate} onToggle={onToggle} onCorrect={onCorrect} />
          : <ListRow icon='help-box-outline' label={formatDetails(candidate.phrases)} detail={t('shelf.review.unmatched')} onPress={onCorrect} />}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingTop: SPACE.md, borderBottomWidth: 1, borderColor: colors.divider },
  content: { padding: SPACE.xs },
  albumLine: { flexDirection: 'row', alignItems: 'center' },
  album: { flex: 1 }
}))
