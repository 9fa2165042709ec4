import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { OptionCards } from '#booth/components/common/option-cards.jsx'
import { BOOTH_TYPES } from '#shared/schemas/booth.js'

const ICONS_BY_TYPE = { venue: 'glass-cocktail', dj: 'headphones' }

export function BoothTypeField ({ control }) {
  const { t } = useTranslation()
  const { field: { value: selectedType, onChange } } = useController({ control, name: 'type' })

  function renderCard ({ value: type, color }) {
    return (
      <>
        <Icon name={ICONS_BY_TYPE[type]} color={color} />
        <AppText variant='bodyStrong' color={color}>{t(`account.create.types.${type}.name`)}</AppText>
        <AppText variant='secondary' color='textMuted'>{t(`account.create.types.${type}.text`)}</AppText>
      </>
    )
  }

  return (
    <View style={styles.field}>
      <AppText variant='label' color='textMuted'>{t('account.create.type')}</AppText>
      <OptionCards label={t('account.create.type')} values={BOOTH_TYPES} selectedValue={selectedType} onChange={onChange} renderCard={renderCard} />
      <AppText variant='secondary' color='textMuted'>{t(`account.create.types.${selectedType}.hint`)}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 }
})
