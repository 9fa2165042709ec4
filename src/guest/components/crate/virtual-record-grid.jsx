import { useWindowVirtualizer } from '@tanstack/react-virtual'
import { useLayoutEffect, useRef, useState } from 'react'

import { RecordGrid } from './record-grid.jsx'
import { useGridLayout } from './use-grid-layout.js'

const OVERSCAN_ROW_COUNT = 1

/**
 * Renders only the rows of records that are in the window. While isTyping, the grid is at most one screen high, so that
 * a keystroke does not resize the page. Other props are RecordGrid's.
 */
export function VirtualRecordGrid ({ records, isTyping, ...gridProps }) {
  const { columnCount, rowHeight, screenRowCount } = useGridLayout()
  const containerRef = useRef(null)
  const [scrollMargin, setScrollMargin] = useState(0)
  const rowCount = Math.min(Math.ceil(records.length / columnCount), isTyping ? screenRowCount : Infinity)
  const overscan = isTyping ? 0 : OVERSCAN_ROW_COUNT
  const virtualizer = useWindowVirtualizer({ count: rowCount, estimateSize: () => rowHeight, overscan, scrollMargin })

  useLayoutEffect(() => {
    setScrollMargin(containerRef.current.offsetTop)
    virtualizer.measure()
  }, [virtualizer, rowHeight])

  const rows = virtualizer.getVirtualItems()
  const firstRowIndex = rows[0]?.index ?? 0
  const startIndex = firstRowIndex * columnCount
  const visibleRecords = records.slice(startIndex, startIndex + rows.length * columnCount)
  const gridStyle = { gridTemplateColumns: `repeat(${columnCount}, 1fr)`, gridAutoRows: rowHeight, paddingTop: firstRowIndex * rowHeight }
  return (
    <div ref={containerRef} style={{ height: rowCount * rowHeight }}>
      <RecordGrid records={visibleRecords} startIndex={startIndex} isTyping={isTyping} style={gridStyle} {...gridProps} />
    </div>
  )
}
