import { useEffect, useState } from 'react'

import { SPACE } from '#shared/theme/tokens.js'

// The width of a wide Page.
const MAX_PAGE_WIDTH = 1024
const MIN_TILE_WIDTH = 160
const MIN_COLUMN_COUNT = 2
const CAPTION_HEIGHT_REM = 3.75

function getGridLayout () {
  const { documentElement } = document
  // The gap between tiles equals the page's padding, so each column takes one tile and one gap of this width.
  const columnsWidth = Math.min(documentElement.clientWidth, MAX_PAGE_WIDTH) - SPACE.lg
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(columnsWidth / (MIN_TILE_WIDTH + SPACE.lg)))
  const captionHeight = CAPTION_HEIGHT_REM * parseFloat(getComputedStyle(documentElement).fontSize)
  const rowHeight = Math.round(columnsWidth / columnCount - SPACE.lg + captionHeight)
  return { columnCount, rowHeight, screenRowCount: Math.ceil(documentElement.clientHeight / rowHeight) }
}

/**
 * Returns `{ columnCount, rowHeight, screenRowCount }`. Computed heights let Back restore the scroll offset before any
 * row is measured.
 */
export function useGridLayout () {
  const [layout, setLayout] = useState(getGridLayout)
  useEffect(() => {
    const updateLayout = () => setLayout(getGridLayout())
    window.addEventListener('resize', updateLayout)
    return () => window.removeEventListener('resize', updateLayout)
  }, [])
  return layout
}
