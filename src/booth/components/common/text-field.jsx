import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { useAnnouncement } from '#booth/hooks/use-announcement.js'
import { createStylesHook, useColors } from '#booth/theme/theme.js'
import { TEXT_VARIANTS } from '#booth/theme/typography.js'
import { getGraphemeCount } from '#shared/text/user-text.js'
import { SPACE } from '#shared/theme/tokens.js'

import { AppText } from './app-text.jsx'
import { Icon } from './icon.jsx'

/**
 * A labelled input with its error below it. graphemeLimit shows a counter; it does not cut the text, since that
 * would break a Korean or Japanese syllable that is still being composed.
 */
export function TextField ({
  label,
  isLabelHidden = false,
  value,
  errorText,
  hintText,
  graphemeLimit,
  icon,
  trailing,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const graphemeCount = graphemeLimit ? getGraphemeCount(value) : null
  useAnnouncement(errorText && `${label}: ${errorText}`)

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant='label' color='textMuted'>{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(errorText) && styles.invalidFrame]}>
        {Boolean(icon) && <View style={styles.icon}><Icon name={icon} color='textMuted' /></View>}
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {graphemeCount !== null && (
          <AppText variant='caption' color={graphemeCount > graphemeLimit ? 'error' : 'textMuted'} style={styles.counter}>
            {`${graphemeCount}/${graphemeLimit}`}
          </AppText>
        )}
        {trailing}
      </View>
      {Boolean(errorText) && <AppText variant='secondary' color='error' role='alert' aria-live='polite'>{errorText}</AppText>}
      {!errorText && Boolean(hintText) && <AppText variant='secondary' color='textMuted'>{hintText}</AppText>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.backgroundRaised },
  focusedFrame: { borderColor: colors.text },
  invalidFrame: { borderColor: colors.error },
  icon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: SPACE.md,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingRight: SPACE.md, paddingBottom: 15 }
}))
