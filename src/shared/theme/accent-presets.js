import { DEFAULT_ACCENT_COLOR } from './tokens.js'

/** The accent colors offered by name. An owner can also type any other. */
export const ACCENT_PRESETS = Object.freeze({
  vermilion: DEFAULT_ACCENT_COLOR,
  amber: '#ffa41c',
  yellow: '#f5d547',
  lime: '#a8d84a',
  green: '#2fbf7f',
  teal: '#2cc5c9',
  blue: '#4a9bff',
  violet: '#9b7bff',
  pink: '#ff6fae',
  brass: '#c9a36b'
})
