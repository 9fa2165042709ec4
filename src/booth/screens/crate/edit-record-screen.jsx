import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FormField } from '#booth/components/common/form-field.jsx'
import { RecordFormScreen } from '#booth/components/record/record-form-screen.jsx'
import { RouteRecord } from '#booth/components/record/route-record.jsx'
import { TapTempoButton } from '#booth/components/record/tap-tempo-button.jsx'
import { BPM_RANGE, MAX_ALIAS_COUNT } from '#shared/crate/crate-limits.js'
import { formatRecordForm, recordFormSchema } from '#shared/schemas/record-form.js'
import { SPACE } from '#shared/theme/tokens.js'

function RecordForm ({ record }) {
  const { t } = useTranslation()
  const form = useForm({ resolver: zodResolver(recordFormSchema), defaultValues: formatRecordForm(record) })
  const getFieldProps = (name) => ({ control: form.control, name, label: t(`crate.fields.${name}`), autoCorrect: false })
  const setTappedBpm = (bpm) => form.setValue('bpm', String(bpm), { shouldDirty: true, shouldValidate: true })

  return (
    <RecordFormScreen recordId={record.id} form={form} title={t('crate.form.title')}>
      <FormField {...getFieldProps('title')} autoCapitalize='words' />
      <FormField {...getFieldProps('artist')} autoCapitalize='words' />
      <View style={styles.columns}>
        <FormField {...getFieldProps('year')} inputMode='numeric' invalidText={t('crate.form.invalidYear')} style={styles.narrowColumn} />
        <FormField {...getFieldProps('genre')} autoCapitalize='words' style={styles.wideColumn} />
      </View>
      <FormField
        {...getFieldProps('bpm')}
        inputMode='decimal'
        hintText={t('crate.form.bpmHint')}
        invalidText={t('crate.form.invalidBpm', BPM_RANGE)}
        trailing={<TapTempoButton style={styles.tapButton} onTempo={setTappedBpm} />}
      />
      <FormField {...getFieldProps('shelfLocation')} autoCapitalize='characters' hintText={t('crate.form.shelfHint')} />
      <FormField {...getFieldProps('barcode')} inputMode='numeric' invalidText={t('errors.INVALID_BARCODE')} />
      <FormField
        {...getFieldProps('aliases')}
        multiline
        hintText={t('crate.form.aliasesHint')}
        invalidText={t('crate.form.invalidAliases', { maxCount: MAX_ALIAS_COUNT })}
      />
    </RecordFormScreen>
  )
}

export function EditRecordScreen () {
  return <RouteRecord Content={RecordForm} />
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.md },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3 },
  tapButton: { alignSelf: 'stretch', width: '58%', borderWidth: 0, borderLeftWidth: 1 }
})
