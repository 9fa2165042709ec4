import { useId } from 'react'

import { useTranslator } from '#guest/hooks/use-translator.js'
import textStyles from '#guest/styles/text.module.css'
import { getGraphemeCount, isWithinTextLimit, normalizeUserText } from '#shared/text/user-text.js'

import styles from './text-field.module.css'

export function exceedsTextLimit ({ text, maxLength }) {
  return !isWithinTextLimit({ text: normalizeUserText(text), maxLength })
}

/**
 * A field with a counter. Text over maxLength is flagged and never cut: changing the value while an input method is
 * composing would break the Korean or Japanese word that is being typed.
 */
export function TextField ({ as: Control = 'input', label, isLabelVisible = false, value, maxLength, errorText, onChangeText, ...controlProps }) {
  const t = useTranslator()
  const id = useId()
  const shownErrorText = exceedsTextLimit({ text: value, maxLength }) ? t('common.tooLong', { count: maxLength }) : errorText
  return (
    <div className={styles.field} data-invalid={Boolean(shownErrorText)}>
      <label htmlFor={id} className={isLabelVisible ? textStyles.label : 'visually-hidden'}>{label}</label>
      <div className={styles.box}>
        <Control
          id={id}
          value={value}
          aria-invalid={Boolean(shownErrorText)}
          aria-describedby={`${id}-counter ${id}-error`}
          className={styles.control}
          onChange={(event) => onChangeText(event.target.value)}
          {...controlProps}
        />
        <span id={`${id}-counter`} className={styles.counter}>{getGraphemeCount(normalizeUserText(value))}/{maxLength}</span>
      </div>
      {shownErrorText && <p id={`${id}-error`} role='alert' className={styles.error}>{shownErrorText}</p>}
    </div>
  )
}
