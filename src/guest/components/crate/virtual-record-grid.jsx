import { useWindowVirtualizer } from '@tanstack/react-virtual'
import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react'

import { RecordGrid } from './record-grid.jsx'
import { useGridLayout } from './use-grid-layout.js'

const OVERSCAN_ROW_COUNT = 1

/** Renders only the rows of records that are in the window. Other props are RecordGrid's. */
export function VirtualRecordGrid ({ records, ...gridProps }) {
  const { columnCount, rowHeight } = useGridLayout()
  const containerRef = useRef(null)
  const [scrollMargin, setScrollMargin] = useState(0)
  const rowCount = Math.ceil(records.length / columnCount)
  // New search results paint their visible rows first, and the rows around them in a later render.
  const overscan = useDeferredValue(records) === records ? OVERSCAN_ROW_COUNT : 0
  const virtualizer = useWindowVirtualizer({ count: rowCount, estimateSize: () => rowHeight, overscan, scrollMargin })

  useLayoutEffect(() => {
    setScrollMargin(containerRef.current.offsetTop)
    virtualizer.measure()
  }, [virtualizer, rowHeight])

  const rows = virtualizer.getVirtualItems()
  const firstRowIndex = rows[0]?.index ?? 0
  const visibleRecords = records.slice(firstRowIndex * columnCount, (firstRowIndex + rows.length) * columnCount)
  const gridStyle = { gridTemplateColumns: `repeat(${columnCount}, 1fr)`, gridAutoRows: rowHeight, paddingTop: firstRowIndex * rowHeight }
  return (
    <div ref={containerRef} style={{ height: rowCount * rowHeight }}>
      <RecordGrid records={visibleRecords} style={gridStyle} {...gridProps} />
    </div>
  )
}
