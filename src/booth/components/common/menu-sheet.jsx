import { StyleSheet, View } from 'react-native'

import { SPACE } from '#shared/theme/tokens.js'

import { ListRow } from './list-row.jsx'
import { Sheet } from './sheet.jsx'
import { useSheetAction } from './use-sheet-action.js'

/** items are ListRow props, `{ label, icon, detail, color, onPress }`; a falsy item is left out. */
export function MenuSheet ({ items, onClose, ...sheetProps }) {
  const { closeThenRun, handleHidden } = useSheetAction(onClose)
  return (
    <Sheet onClose={onClose} onHidden={handleHidden} {...sheetProps}>
      <SheetRows>
        {items.filter(Boolean).map(({ onPress, ...rowProps }, index) => (
          <ListRow key={index} trailing={null} onPress={() => closeThenRun(onPress)} {...rowProps} />
        ))}
      </SheetRows>
    </Sheet>
  )
}

/** Aligns the text of ListRows with the title of their Sheet. */
export function SheetRows ({ children }) {
  return <View style={styles.rows}>{children}</View>
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.md }
})
