import { useState } from 'react'

import { CheckRow, ListRow } from '#booth/components/common/list-row.jsx'
import { SheetRows } from '#booth/components/common/menu-sheet.jsx'
import { Sheet } from '#booth/components/common/sheet.jsx'
import { useSheetAction } from '#booth/components/common/use-sheet-action.js'

/** A row that shows the chosen one of options, `[{ value, label }]`, and opens a sheet with all of them. */
export function ChoiceRow ({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false)
  const { closeThenRun, handleHidden } = useSheetAction(() => setIsOpen(false))
  return (
    <>
      <ListRow label={label} value={options.find((option) => option.value === value).label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} onHidden={handleHidden}>
        <SheetRows>
          {options.map((option) => (
            <CheckRow key={option.value} role='radio' label={option.label} isChecked={option.value === value} onPress={() => closeThenRun(() => onChange(option.value))} />
          ))}
        </SheetRows>
      </Sheet>
    </>
  )
}
