import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, ButtonRow } from '#booth/components/common/button.jsx'
import { FormField } from '#booth/components/common/form-field.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

/** The fields and actions of the track at trackIndex. onMove gets the index to move it to. */
export function TrackEditor ({ control, trackIndex, trackCount, isNew, onMove, onRemove, onSubmit }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const namePrefix = `tracks.${trackIndex}`

  return (
    <View style={styles.editor}>
      <FormField
        control={control}
        name={`${namePrefix}.title`}
        label={t('crate.tracks.trackTitle')}
        autoFocus={isNew}
        enterKeyHint='next'
        submitBehavior='submit'
        onSubmitEditing={onSubmit}
      />
      <View style={styles.columns}>
        <FormField
          control={control}
          name={`${namePrefix}.position`}
          label={t('crate.tracks.position')}
          invalidText={t('crate.tracks.invalidPosition')}
          autoCapitalize='characters'
          autoCorrect={false}
          style={styles.column}
        />
        <FormField
          control={control}
          name={`${namePrefix}.durationSec`}
          label={t('crate.tracks.duration')}
          invalidText={t('crate.tracks.invalidDuration')}
          placeholder='0:00'
          keyboardType='numbers-and-punctuation'
          style={styles.column}
        />
      </View>
      <ButtonRow>
        <IconButton
          icon='arrow-up'
          label={t('crate.tracks.moveUp')}
          isOutlined
          isDisabled={trackIndex === 0}
          onPress={() => onMove(trackIndex - 1)}
        />
        <IconButton
          icon='arrow-down'
          label={t('crate.tracks.moveDown')}
          isOutlined
          isDisabled={trackIndex === trackCount - 1}
          onPress={() => onMove(trackIndex + 1)}
        />
        <Button label={t('crate.tracks.remove')} icon='trash-can-outline' variant='text' style={styles.removeButton} onPress={onRemove} />
      </ButtonRow>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  editor: { gap: SPACE.md, marginVertical: SPACE.xs, padding: SPACE.md, borderWidth: 1, borderColor: colors.outline },
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
  removeButton: { marginLeft: 'auto' }
}))
