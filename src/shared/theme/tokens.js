// The design tokens of both apps. Components read a color by its role, never as a literal.

export const DEFAULT_ACCENT_COLOR = '#ff492f'

const SCHEME_INDEPENDENT_COLORS = {
  accent: DEFAULT_ACCENT_COLOR,
  onAccent: '#160a06',
  liveBackgroundStart: '#26120a',
  liveBackgroundEnd: '#0a0604',
  liveText: '#ff5a40',
  liveTextMuted: '#d9634e',
  liveOutline: '#5c2417',
  backdrop: '#000000',
  disc: '#0c0b0a',
  discGroove: '#34312d',
  paper: '#ffffff',
  onPaper: '#23211d',
  slip: '#eee2d5',
  onSlip: '#23211d',
  onSlipMuted: '#5f5952',
  slipOutline: '#a99f92'
}

export const SCHEME_COLORS = {
  light: {
    ...SCHEME_INDEPENDENT_COLORS,
    background: '#f7f7f4',
    backgroundChrome: '#eee2d5',
    backgroundRaised: '#fbfaf7',
    text: '#23211d',
    textMuted: '#655f59',
    outline: '#d6cfc3',
    divider: '#ece7dd',
    pressed: '#4a35201f',
    selection: '#4a3520',
    onSelection: '#f7f7f4',
    accentText: '#c42c15',
    success: '#237040',
    warning: '#7d5800',
    warningBackground: '#f0e7d0',
    error: '#b3261e',
    errorBackground: '#f6e4e0'
  },
  dark: {
    ...SCHEME_INDEPENDENT_COLORS,
    background: '#191613',
    backgroundChrome: '#221d18',
    backgroundRaised: '#27221d',
    text: '#f1eae0',
    textMuted: '#a99f92',
    outline: '#463e35',
    divider: '#2d2722',
    pressed: '#eee2d51f',
    selection: '#eee2d5',
    onSelection: '#191613',
    accentText: '#ff6f59',
    success: '#6cc48b',
    warning: '#e6b84f',
    warningBackground: '#332a17',
    error: '#ff8a80',
    errorBackground: '#371f1b'
  }
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 }

export const FONT_SIZES = { label: 11, secondary: 13, body: 15, title: 22, numeral: 33, hero: 55, poster: 88 }

export const DURATIONS_MS = { color: 150, position: 280 }

export const MIN_TOUCH_SIZE = 44

/** A pane under `phone` wide is compact; a window from `tablet` wide has a rail and two panes. */
export const BREAKPOINTS = { phone: 360, tablet: 768 }
