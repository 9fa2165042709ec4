// What decides whether guests see a record: its availability and its sets.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow, SwitchRow } from '#booth/components/common/list-row.jsx'
import { SetPickerSheet } from '#booth/components/sets/set-picker-sheet.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { updateRecord } from '#booth/store/crate-edits.js'
import { selectSets } from '#booth/store/crate.js'
import { formatDetails } from '#shared/text/format.js'

export function RecordGuestsSection ({ record }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const setNames = useSelector(selectSets).filter((set) => set.recordIds.includes(record.id)).map((set) => set.name)
  const [saveAvailability] = useAsyncAction((isAvailable) => dispatch(updateRecord({ recordId: record.id, fields: { isAvailable } })))

  return (
    <FramedSection title={t('crate.record.guests')} hasRows>
      <SwitchRow
        label={t('crate.fields.isAvailable')}
        detail={t('crate.record.availabilityHint')}
        isOn={record.isAvailable}
        onChange={saveAvailability}
      />
      <ListRow label={t('crate.sets.title')} detail={formatDetails(setNames) || t('crate.record.noSets')} onPress={() => setIsPickerOpen(true)} />
      <SetPickerSheet recordIds={[record.id]} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </FramedSection>
  )
}
