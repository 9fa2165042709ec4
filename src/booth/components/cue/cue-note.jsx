import { useState } from 'react'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { SPACE } from '#shared/theme/tokens.js'

const FOLDED_LINE_COUNT = 2

/** A name and what they wrote. A long text is folded behind "…" until it is tapped. */
export function CueNote ({ author, text }) {
  const [isUnfolded, setIsUnfolded] = useState(false)
  if (!text) return <AppText variant='secondaryStrong'>{author}</AppText>

  return (
    <Touchable aria-expanded={isUnfolded} hitSlop={SPACE.xs} onPress={() => setIsUnfolded(!isUnfolded)}>
      <AppText variant='secondary' color='textMuted' numberOfLines={isUnfolded ? undefined : FOLDED_LINE_COUNT}>
        <AppText variant='secondaryStrong'>{author}</AppText> {text}
      </AppText>
    </Touchable>
  )
}
