// Every path of the signed-in app. A list keeps its search, sort and filters in the path's query.

export const PATHS = Object.freeze({
  cue: '/cue',
  qrCode: '/qr-code',
  inbox: '/inbox',
  thread: '/inbox/:guestId',

  crate: '/crate',
  filteredRecords: '/records',
  record: '/records/:recordId',
  editRecord: '/records/:recordId/edit',
  editTracks: '/records/:recordId/tracks',
  matchRecord: '/records/:recordId/match',
  pendingEdits: '/pending-edits',
  sets: '/sets',
  set: '/sets/:setId',
  addToSet: '/sets/:setId/add',

  typeIn: '/add/type-in',
  catalogSearch: '/add/search',
  barcode: '/add/barcode',
  shelfPhoto: '/add/shelf-photo',
  csvImport: '/add/csv',
  playlistImport: '/add/playlist/:kind',
  imports: '/imports',
  import: '/imports/:importId',

  tonight: '/tonight',
  nights: '/nights',
  night: '/nights/:sessionId',
  shareCard: '/nights/:sessionId/share',

  linerNotes: '/liner-notes',
  guestStats: '/liner-notes/guests',
  neverCued: '/liner-notes/never-cued',

  settings: '/settings',
  schedule: '/settings/schedule',
  printQr: '/settings/print-qr',
  accentColor: '/settings/accent-color',
  tipLink: '/settings/tip-link',
  plan: '/settings/plan',
  staff: '/settings/staff',
  printer: '/settings/printer',
  deleteAccount: '/settings/delete'
})

export const TABS = [
  { name: 'cue', path: PATHS.cue, icon: 'playlist-play', isOpenToStaff: true },
  { name: 'crate', path: PATHS.crate, icon: 'album' },
  { name: 'tonight', path: PATHS.tonight, icon: 'weather-night', isOpenToStaff: true },
  { name: 'notes', path: PATHS.linerNotes, icon: 'chart-box-outline' },
  { name: 'settings', path: PATHS.settings, icon: 'tune-variant', isOpenToStaff: true }
]
