import { useState } from 'react'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { SPACE } from '#shared/theme/tokens.js'

const COLLAPSED_LINE_COUNT = 2

/** A name and what they wrote. A long text is truncated until it is tapped. */
export function CueNote ({ author, text }) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (!text) return <AppText variant='secondaryStrong'>{author}</AppText>

  return (
    <Touchable aria-expanded={isExpanded} hitSlop={SPACE.xs} onPress={() => setIsExpanded(!isExpanded)}>
      <AppText variant='secondary' color='textMuted' numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        <AppText variant='secondaryStrong'>{author}</AppText> {text}
      </AppText>
    </Touchable>
  )
}
