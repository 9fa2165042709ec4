// The layouts that rows share.

import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

/** A row inside a FramedSection or a Sheet. */
export const SECTION_ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.md,
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: SPACE.md
}

/** A row of a full-width list, with a divider below it. */
export function getDividedRowStyle (colors) {
  return { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: colors.divider }
}
