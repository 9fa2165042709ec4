// A paper slip with a torn edge. It remaps the color roles, so ordinary components work on it in both schemes.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'

import { ColorsContext, useColors } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

const TOOTH_COUNT = 24
const TOOTH_HEIGHT = 8
const TORN_EDGE_PATH = `M0 0${'l1 1l1 -1'.repeat(TOOTH_COUNT)}z`

export function CueSlip ({ style, children }) {
  const colors = useColors()
  const slipColors = useMemo(() => ({ ...colors, text: colors.onSlip, textMuted: colors.onSlipMuted, outline: colors.slipOutline }), [colors])
  return (
    <View style={style}>
      <View style={[styles.paper, { backgroundColor: colors.slip }]}>
        <ColorsContext value={slipColors}>{children}</ColorsContext>
      </View>
      <Svg aria-hidden width='100%' height={TOOTH_HEIGHT} viewBox={`0 0 ${TOOTH_COUNT * 2} 1`} preserveAspectRatio='none' style={styles.tornEdge}>
        <Path d={TORN_EDGE_PATH} fill={colors.slip} />
      </Svg>
    </View>
  )
}

/** Drawn in SVG, since iOS cannot dash a border on one side. */
export function SlipDivider () {
  const colors = useColors()
  return (
    <Svg aria-hidden width='100%' height={1}>
      <Line x1={0} x2='100%' y1={0.5} y2={0.5} stroke={colors.outline} strokeDasharray='3 3' />
    </Svg>
  )
}

const styles = StyleSheet.create({
  paper: { gap: SPACE.md, padding: SPACE.lg },
  // The overlap hides the seam that rounding to device pixels leaves.
  tornEdge: { marginTop: -1 }
})
