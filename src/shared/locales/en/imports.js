export default {
  title: 'Import',
  titles: {
    csv: 'CSV import',
    photo: 'Shelf photo',
    apple: 'Apple Music',
    youtube: 'YouTube Music'
  },
  backToCrate: 'Back to the crate',
  rowNumber: 'Row {{number}}',
  set: 'Set',
  justMatched: 'Just matched',
  showAll: 'Show all {{count, number}}',
  expiry: 'This list of songs comes from YouTube and is removed on {{date}}. Your records and the set stay.',
  phases: {
    saving: 'Adding records',
    matching: 'Matching songs to albums',
    enriching: 'Finding covers and tracks'
  },
  progress: {
    canLeave: 'You can leave this screen. The import keeps going.',
    allSaved_one: '{{count, number}} record is in your crate already. You can leave this screen.',
    allSaved_other: 'All {{count, number}} are in your crate already. You can leave this screen.'
  },
  figures: {
    added: 'Added',
    duplicate: 'Repeats',
    notAdded: 'Left out'
  },
  lists: {
    added: 'Added',
    notFound: 'No cover or tracks',
    unmatched: 'Unmatched songs',
    lookupFailed: 'Not checked',
    skipped: 'Skipped',
    warning: 'Worth a look',
    overLimit: 'Over the limit',
    pending: 'Not imported yet',
    duplicate: 'Already in the crate',
    merged: 'Same album again'
  },
  lookupStatuses: {
    matched: 'Cover and tracks found',
    pending: 'Waiting for its cover and tracks',
    unmatched: 'Search for a match',
    skipped: 'Not looked up'
  },
  emptyList: {
    title: 'All sorted',
    text: 'Nothing is left in this list.'
  },
  missing: {
    title: 'No longer listed',
    text: 'This import was removed from your history. Its records are still in your crate.'
  },
  banners: {
    failed: 'This import stopped before it finished. What it added is safe.',
    cancelled: 'You stopped this import.',
    resume: 'Resume',
    overLimit: '{{count, number}} didn’t fit in the free plan’s crate.',
    capacity: 'The free plan has room for {{count, number}} more. The rest are listed, to add later.',
    addRest: 'Add now',
    lookupFailed_one: 'The music services didn’t answer for {{count, number}} song.',
    lookupFailed_other: 'The music services didn’t answer for {{count, number}} songs.',
    noSet: 'The records were added, but not to a set. {{reason}}',
    offline: 'You’re offline. Importing needs a connection.',
    offlineProgress: 'You’re offline. The import keeps going, and this screen catches up when you’re back.'
  },
  cancelImport: {
    label: 'Stop import',
    title: 'Stop this import?',
    text: 'Records that are already in your crate stay there, some without a cover or tracks. You can resume later.',
    cancel: 'Keep going'
  },
  deleteImport: {
    label: 'Remove from history',
    title: 'Remove from history?',
    text: 'These lists are deleted. Your records and sets stay.',
    cancel: 'Keep it'
  },
  fix: {
    title: 'Add it by hand',
    songText: 'Which album is “{{name}}” on?',
    recordText: 'Name the record. Its cover and tracks are looked up for you.',
    added: '{{title}} is in your crate.'
  },
  history: {
    title: 'Imports',
    addedCount: '{{count, number}} added',
    notAddedCount: '{{count, number}} left out',
    failed: 'Failed',
    cancelled: 'Stopped',
    emptyTitle: 'No imports yet',
    emptyText: 'Bring in a whole collection from a spreadsheet, a playlist or a shelf photo.',
    importCsv: 'Import a CSV'
  },
  csv: {
    introTitle: 'Bring your collection',
    introText: 'Up to 20,000 records at once. You see a preview before anything is saved.',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    formats: 'What works',
    spreadsheet: 'A spreadsheet saved as CSV',
    spreadsheetHint: 'It needs artist and title. Year, genre, BPM, shelf and barcode are optional.',
    discogs: 'A Discogs export',
    discogsHint: 'On discogs.com, open your collection and choose Export.',
    file: 'File',
    records: 'Records',
    skippedRows: 'Will be skipped',
    moreRows: 'and {{count, number}} more',
    columns: 'Columns',
    firstRowIsHeader: 'First row is a header',
    columnNumber: 'Column {{number}}',
    chooseColumn: 'Choose a column',
    noColumn: 'None',
    text: 'Text',
    encoding: 'Encoding',
    encodingHint: 'Change this if names look garbled.',
    detectEncoding: 'Automatic',
    submit_one: 'Import {{count, number}} record',
    submit_other: 'Import {{count, number}} records'
  },
  encodings: {
    'UTF-8': 'Most apps',
    CP949: 'Korean Excel',
    Shift_JIS: 'Japanese Excel',
    'EUC-JP': 'Older Japanese systems',
    'Windows-1252': 'Western Excel on Windows',
    Macintosh: 'Western Excel on a Mac',
    'UTF-16': 'Unicode text, rekordbox'
  },
  fields: {
    artist: 'Artist',
    title: 'Album title',
    year: 'Year',
    genre: 'Genre',
    bpm: 'BPM',
    shelfLocation: 'Shelf location',
    barcode: 'Barcode',
    discogsId: 'Discogs ID'
  },
  reasons: {
    missingArtist: 'No artist',
    missingTitle: 'No title',
    tooManyFields: 'Too many columns. A name may have an unquoted comma.',
    unbalancedQuotes: 'A quotation mark is out of place',
    textTooLong: 'The artist or title is too long',
    unreadableText: 'Unreadable text. Try another encoding.',
    aboveHeader: 'Above the header row',
    repeatedHeader: 'Repeats the header',
    totalRow: 'A totals row',
    noAlbum: 'Not on an album',
    privateVideo: 'Private video',
    deletedVideo: 'Deleted video'
  },
  warnings: {
    invalidValue: '{{field}} left empty: couldn’t read “{{value}}”',
    roundedNumber: '{{field}} left empty: the spreadsheet rounded it to {{value}}',
    textTooLong: '{{field}} left empty: too long',
    unreadableText: '{{field}} left empty: unreadable text',
    joinedLines: '{{field}} had several lines, now joined'
  },
  playlist: {
    intro: 'Each song’s album goes into your crate, and the playlist becomes a set.',
    link: 'Playlist link',
    linkHints: {
      apple: 'In Apple Music, open the playlist, tap Share and copy its link.',
      youtube: 'In YouTube Music, open a public or unlisted playlist, tap Share and copy its link.'
    },
    submit: 'Import playlist',
    freeAppleImport: 'The free plan includes one Apple Music import. A failed one doesn’t count.',
    ownPlaylists: 'Your playlists',
    connectHint: 'Pick from your own playlists, private ones too. Cueslip can only read them.',
    connect: 'Connect YouTube',
    disconnect: 'Disconnect this account',
    noPlaylists: 'This account has no playlists.',
    songCount_one: '{{count, number}} song',
    songCount_other: '{{count, number}} songs',
    youtubeNotice: 'Cueslip uses YouTube API Services. By importing, you agree to YouTube’s terms.',
    youtubeTerms: 'YouTube Terms of Service',
    googlePrivacy: 'Google Privacy Policy'
  }
}
