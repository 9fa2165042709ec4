// The strip of section labels beside a sorted list. Dragging along it jumps between sections.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { useServices } from '#booth/hooks/use-services.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { MIN_TOUCH_SIZE, SPACE } from '#shared/theme/tokens.js'

const STRIP_WIDTH = 32
const LABEL_HEIGHT = 16
const MAX_SECTION_HEIGHT = 28
const INDICATOR_HEIGHT = 56
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** sections is `[{ label, startIndex }]`. onSelect gets the startIndex of the section under the finger. */
export function IndexScrubber ({ sections, onSelect }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const { haptics } = useServices().adapters
  const [availableHeight, setAvailableHeight] = useState(0)
  const [sectionIndex, setSectionIndex] = useState(0)
  const [isDragging, setIsDragging] = useState(false)

  const sectionHeight = Math.min(MAX_SECTION_HEIGHT, availableHeight / sections.length)
  // When the labels do not all fit, only every labelStep-th is drawn. Every section stays reachable.
  const labelStep = Math.ceil(LABEL_HEIGHT / sectionHeight)
  const currentLabel = sections[sectionIndex]?.label

  function selectSection (index) {
    const clampedIndex = Math.min(sections.length - 1, Math.max(0, index))
    if (isDragging && clampedIndex === sectionIndex) return
    setSectionIndex(clampedIndex)
    haptics.playHaptic('selection')
    onSelect(sections[clampedIndex].startIndex)
  }

  function handleTouch ({ nativeEvent }) {
    setIsDragging(true)
    selectSection(Math.floor(nativeEvent.locationY / sectionHeight))
  }

  return (
    <View style={styles.column} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
      <View
        accessible
        role='slider'
        aria-label={t('crate.list.index')}
        aria-valuemin={0}
        aria-valuemax={sections.length - 1}
        aria-valuenow={sectionIndex}
        aria-valuetext={currentLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        hitSlop={{ left: MIN_TOUCH_SIZE - STRIP_WIDTH }}
        style={[styles.strip, { height: sectionHeight * sections.length }]}
        onAccessibilityAction={({ nativeEvent }) => selectSection(sectionIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
      >
        {sections.map(({ label }, index) => index % labelStep === 0 && (
          <AppText
            key={label}
            variant='caption'
            color='textMuted'
            isCentered
            allowFontScaling={false}
            style={[styles.label, { top: (index + 0.5) * sectionHeight - LABEL_HEIGHT / 2 }]}
          >
            {label}
          </AppText>
        ))}
        {isDragging && (
          <View style={[styles.indicator, { top: Math.max(0, (sectionIndex + 0.5) * sectionHeight - INDICATOR_HEIGHT) }]}>
            <AppText variant='headline' color='onSelection' allowFontScaling={false}>{currentLabel}</AppText>
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  column: { justifyContent: 'center', marginLeft: -SPACE.sm, marginRight: 2, marginVertical: SPACE.sm },
  // With the strip as the only touch target, locationY is always relative to it.
  strip: { width: STRIP_WIDTH, pointerEvents: 'box-only', backgroundColor: colors.background },
  label: { position: 'absolute', width: STRIP_WIDTH, userSelect: 'none' },
  indicator: {
    position: 'absolute',
    right: STRIP_WIDTH + SPACE.lg,
    width: 72,
    height: INDICATOR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selection
  }
}))
