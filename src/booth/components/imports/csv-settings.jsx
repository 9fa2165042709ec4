// The column mapping and the encoding of a previewed CSV file.

import { useTranslation } from 'react-i18next'

import { ChoiceRow } from '#booth/components/common/choice-row.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { SwitchRow } from '#booth/components/common/list-row.jsx'
import { assignColumn, CSV_ENCODINGS, CSV_FIELDS, REQUIRED_CSV_FIELDS } from '#shared/imports/csv-file.js'

function ColumnRow ({ field, preview: { columns, columnMapping }, isDisabled, onChange }) {
  const { t } = useTranslation()
  const isRequired = REQUIRED_CSV_FIELDS.includes(field)
  const selectedIndex = columnMapping[field] ?? null
  const unmappedLabel = t(isRequired ? 'imports.csv.chooseColumn' : 'imports.csv.noColumn')
  const columnOptions = columns.map(({ name, sampleValue }, columnIndex) => (
    { value: columnIndex, label: name || t('imports.csv.columnNumber', { number: columnIndex + 1 }), detail: sampleValue }
  ))
  return (
    <ChoiceRow
      label={t(`imports.fields.${field}`)}
      value={columnOptions[selectedIndex]?.label ?? unmappedLabel}
      color={isRequired && selectedIndex === null ? 'accentText' : 'text'}
      options={isRequired ? columnOptions : [{ value: null, label: unmappedLabel }, ...columnOptions]}
      selectedValue={selectedIndex}
      isDisabled={isDisabled}
      onChange={(columnIndex) => onChange({ columnMapping: assignColumn({ columnMapping, field, columnIndex }) })}
    />
  )
}

/** source and preview come from useCsvPreview. onChange receives the changed fields of source. */
export function CsvSettings ({ source, preview, isDisabled, onChange }) {
  const { t } = useTranslation()
  const encodingOptions = CSV_ENCODINGS.map((name) => ({ value: name, label: name, detail: t(`imports.encodings.${name}`) }))
  return (
    <>
      <FramedSection title={t('imports.csv.columns')} hasRows>
        {!preview.isHeaderRecognized && (
          <SwitchRow
            label={t('imports.csv.firstRowIsHeader')}
            isOn={source.isFirstRowHeader}
            isDisabled={isDisabled}
            onChange={(isFirstRowHeader) => onChange({ isFirstRowHeader })}
          />
        )}
        {CSV_FIELDS.map((field) => <ColumnRow key={field} field={field} preview={preview} isDisabled={isDisabled} onChange={onChange} />)}
      </FramedSection>
      <FramedSection title={t('imports.csv.text')} hasRows>
        <ChoiceRow
          label={t('imports.csv.encoding')}
          detail={t('imports.csv.encodingHint')}
          value={preview.encoding}
          options={[{ value: null, label: t('imports.csv.detectEncoding') }, ...encodingOptions]}
          selectedValue={source.encoding}
          isDisabled={isDisabled}
          onChange={(name) => onChange({ encoding: name })}
        />
      </FramedSection>
    </>
  )
}
