// Reads the part of i18next's format that the guest texts use. i18next itself would add 15 KB before the first paint.

import { formatCount } from '#shared/text/format.js'

const PLACEHOLDER_PATTERN = /\{\{(\w+)(, number)?\}\}/g

function getTemplate (texts, key) {
  return key.split('.').reduce((node, segment) => node?.[segment], texts)
}

/** Returns `t(key, values)`, which returns undefined for an unknown key. */
export function createTranslator (texts) {
  return (key, values = {}) => {
    // Of the three languages, only English has a singular.
    const singularTemplate = values.count === 1 ? getTemplate(texts, `${key}_one`) : undefined
    const template = getTemplate(texts, key) ?? singularTemplate ?? getTemplate(texts, `${key}_other`)
    return template?.replace(PLACEHOLDER_PATTERN, (placeholder, name, numberFormat) => numberFormat ? formatCount(values[name]) : values[name])
  }
}

/** details is a coded error's `details`. A code that guests have no text for reads as UNKNOWN. */
export function getErrorText ({ t, details }) {
  return t(`errors.${details?.code}`, details) ?? t('errors.UNKNOWN')
}
