import Svg, { G, Path, Rect } from 'react-native-svg'

import { useColors } from '#booth/theme/theme.js'

const SPINE_PITCH = 15
// The color role of each spine, and the start of its lettering.
const SPINES = [
  ['outline', 34], ['selection', 50], ['textMuted', 28], ['outline', 56], ['selection', 32], ['accent', 42],
  ['outline', 30], ['textMuted', 54], ['selection', 38], ['outline', 48], ['textMuted', 32]
]

/** A row of spines that fills a viewfinder, which is the photo to take. */
export function ShelfIllustration () {
  const colors = useColors()
  return (
    <Svg aria-hidden width={200} height={132}>
      <Path d='M1 21V1H21M179 1H199V21M199 111V131H179M21 131H1V111' fill='none' stroke={colors.accent} strokeWidth={2} />
      {SPINES.map(([colorRole, textTop], index) => (
        <G key={index} transform={`translate(${19 + index * SPINE_PITCH} 0)`}>
          <Rect y={16} width={12} height={100} fill={colors[colorRole]} />
          <Path d={`M6 ${textTop}v18m0 5v26`} stroke={colors.background} strokeWidth={3} />
        </G>
      ))}
    </Svg>
  )
}
