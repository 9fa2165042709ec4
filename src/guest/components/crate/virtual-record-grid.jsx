import { useWindowVirtualizer } from '@tanstack/react-virtual'
import { useLayoutEffect, useRef, useState } from 'react'

import { RecordGrid } from './record-grid.jsx'

const OVERSCAN_ROW_COUNT = 1

/** Renders only the rows of records that are in the window. Other props are RecordGrid's. */
export function VirtualRecordGrid ({ records, layout, ...gridProps }) {
  const { columnCount, rowHeight } = layout
  const containerRef = useRef(null)
  const [scrollMargin, setScrollMargin] = useState(0)
  const rowCount = Math.ceil(records.length / columnCount)
  const virtualizer = useWindowVirtualizer({ count: rowCount, estimateSize: () => rowHeight, overscan: OVERSCAN_ROW_COUNT, scrollMargin })

  useLayoutEffect(() => {
    setScrollMargin(containerRef.current.offsetTop)
    virtualizer.measure()
  }, [virtualizer, rowHeight])

  const rows = virtualizer.getVirtualItems()
  const firstRowIndex = rows[0]?.index ?? 0
  const visibleRecords = records.slice(firstRowIndex * columnCount, (firstRowIndex + rows.length) * columnCount)
  return (
    <div ref={containerRef} style={{ height: rowCount * rowHeight }}>
      <RecordGrid records={visibleRecords} layout={layout} offsetY={firstRowIndex * rowHeight} {...gridProps} />
    </div>
  )
}
