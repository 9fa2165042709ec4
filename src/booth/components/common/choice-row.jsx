import { useState } from 'react'

import { CheckRow, ListRow } from './list-row.jsx'
import { SheetRows } from './menu-sheet.jsx'
import { Sheet } from './sheet.jsx'

/** A ListRow that shows the selected one of options, `[{ value, label, detail? }]`, and opens a sheet with all of them. */
export function ChoiceRow ({ label, options, selectedValue, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === selectedValue)

  function selectValue (value) {
    setIsOpen(false)
    if (value !== selectedValue) onChange(value)
  }

  return (
    <>
      <ListRow label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} {...rowProps} />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <SheetRows>
          {options.map(({ value, ...optionProps }) => (
            <CheckRow key={String(value)} role='radio' isChecked={value === selectedValue} onPress={() => selectValue(value)} {...optionProps} />
          ))}
        </SheetRows>
      </Sheet>
    </>
  )
}
