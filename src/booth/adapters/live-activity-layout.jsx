// Every presentation of the Live Activity. Babel turns a 'widget' function into a string that the widget extension
// evaluates, so it can use only its arguments, what it declares itself and the imports from @expo/ui.

import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityLabel, activityBackgroundTint, font, foregroundStyle, lineLimit, minimumScaleFactor, padding
} from '@expo/ui/swift-ui/modifiers'

/** content comes from device/live-content.js. */
export function getLiveActivityLayout (content, environment) {
  'widget'

  const isOutdated = content.isOffline || environment.isStale === true

  function renderValue (text, size, modifiers) {
    const style = [font({ size, weight: 'semibold', design: 'monospaced' }), foregroundStyle(isOutdated ? content.mutedColor : content.textColor)]
    return <Text modifiers={style.concat(lineLimit(1), minimumScaleFactor(0.7), modifiers || [])}>{text}</Text>
  }

  function renderCaption (text, size) {
    return text !== '' && <Text modifiers={[font({ size, design: 'monospaced' }), foregroundStyle(content.mutedColor), lineLimit(1)]}>{text}</Text>
  }

  function renderDisc (size) {
    return <Image systemName='record.circle' size={size} color={content.textColor} modifiers={[accessibilityLabel(content.title)]} />
  }

  function renderCount (size) {
    return renderValue(String(content.waitingCount), size, [accessibilityLabel(content.waitingText)])
  }

  const updatedCaption = isOutdated && renderCaption(content.updatedText, 11)
  const record = (
    <VStack alignment='leading' spacing={3}>
      {renderCaption(content.heading.toUpperCase(), 11)}
      {renderValue(content.title, 19)}
      {renderCaption(content.artist, 14)}
      {updatedCaption}
    </VStack>
  )
  const waiting = (
    <VStack alignment='trailing' spacing={0}>
      {renderCount(33)}
      {renderCaption(content.waitingLabel.toUpperCase(), 11)}
    </VStack>
  )

  return {
    banner: (
      <HStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(content.backgroundColor)]}>
        {renderDisc(36)}{record}<Spacer />{waiting}
      </HStack>
    ),
    bannerSmall: (
      <VStack alignment='leading' spacing={2} modifiers={[padding({ all: 8 }), activityBackgroundTint(content.backgroundColor)]}>
        <HStack spacing={4}>{renderDisc(14)}{renderValue(content.waitingText, 14)}<Spacer /></HStack>
        {renderValue(content.title, 16)}
        {updatedCaption || renderCaption(content.artist, 12)}
      </VStack>
    ),
    compactLeading: renderDisc(18),
    compactTrailing: renderCount(15),
    minimal: renderCount(15),
    expandedLeading: <HStack modifiers={[padding({ all: 8 })]}>{renderDisc(36)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ horizontal: 8 })]}>{waiting}</HStack>,
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8 })]}>{record}<Spacer /></HStack>
  }
}
