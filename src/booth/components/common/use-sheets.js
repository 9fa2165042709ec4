import { useState } from 'react'

/** Tracks which one of a screen's sheets is open. getSheetProps(name) returns its `{ isOpen, onClose }`. */
export function useSheets () {
  const [openSheetName, openSheet] = useState(null)
  return { openSheet, getSheetProps: (name) => ({ isOpen: openSheetName === name, onClose: () => openSheet(null) }) }
}
