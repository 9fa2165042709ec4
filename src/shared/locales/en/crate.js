export default {
  title: 'Crate',
  recordCount_one: '{{count, number}} record',
  recordCount_other: '{{count, number}} records',
  missingText: 'It may have been deleted on another device.',
  empty: {
    title: 'Add your first record',
    text: 'Scan a barcode, photograph a shelf or import your whole collection.',
    goToCrate: 'Go to the crate'
  },
  notLoaded: {
    title: 'Crate not loaded',
    offline: 'Connect once to download it. After that it opens offline too.',
    error: 'The server isn’t answering. Cueslip keeps trying by itself.'
  },
  noResults: {
    title: 'No matches',
    text: 'Try fewer words or another spelling.',
    action: 'Show all'
  },
  list: {
    title: 'Records',
    search: 'Artist, album or track',
    scan: 'Scan a barcode',
    sortBy: 'Sort by',
    index: 'Section index',
    decade: '{{decade}}s',
    genres_one: '{{count, number}} genre',
    genres_other: '{{count, number}} genres',
    removeFilter: 'Remove filter: {{label}}'
  },
  sorts: {
    recent: 'Recent',
    artist: 'Artist',
    title: 'Title',
    year: 'Year',
    bpm: 'BPM'
  },
  status: {
    hidden: 'Hidden from guests',
    readOnly: 'Read-only'
  },
  fields: {
    title: 'Title',
    artist: 'Artist',
    year: 'Year',
    genre: 'Genre',
    bpm: 'BPM',
    shelfLocation: 'Shelf location',
    barcode: 'Barcode',
    aliases: 'Other names',
    tracks: 'Tracklist',
    coverUrl: 'Cover',
    isAvailable: 'Available to guests'
  },
  add: {
    button: 'Add',
    title: 'Add records',
    usage: '{{recordCount, number}} of {{maxCount}} on the free plan',
    barcode: {
      label: 'Barcode',
      detail: 'Scan one sleeve after another'
    },
    search: {
      label: 'Search',
      detail: 'Apple Music, then Deezer'
    },
    shelfPhoto: {
      label: 'Shelf photo',
      detail: 'Read a row of spines at once'
    },
    csv: {
      label: 'CSV',
      detail: 'From Discogs or a spreadsheet'
    },
    typeIn: {
      label: 'Type-in',
      detail: 'Cover and tracks are looked up'
    },
    youtube: {
      label: 'YouTube Music playlist',
      detail: 'From a link or your account'
    },
    apple: {
      label: 'Apple Music playlist',
      detail: 'From a shared link'
    },
    history: 'Import history'
  },
  selection: {
    start: 'Select records',
    count_one: '{{count, number}} selected',
    count_other: '{{count, number}} selected',
    all: 'All',
    none: 'None',
    addToSet: 'Add to set',
    shelf: 'Shelf',
    shelfTitle: 'Move to shelf',
    shelfHint: 'Leave it blank to clear the location.',
    remove: 'Remove',
    removed_one: '{{count, number}} record removed from the set',
    removed_other: '{{count, number}} records removed from the set'
  },
  deletion: {
    title_one: 'Delete {{count, number}} record?',
    title_other: 'Delete {{count, number}} records?',
    text_one: 'It leaves your crate and every set, and its waiting cues are passed. This can’t be undone.',
    text_other: 'They leave your crate and every set, and their waiting cues are passed. This can’t be undone.',
    confirm_one: 'Delete {{count, number}} record',
    confirm_other: 'Delete {{count, number}} records',
    done_one: '{{count, number}} record deleted',
    done_other: '{{count, number}} records deleted'
  },
  sync: {
    offline: 'Offline. Edits stay on this device until you reconnect.',
    waiting_one: 'Offline. {{count, number}} edit is waiting to be sent.',
    waiting_other: 'Offline. {{count, number}} edits are waiting to be sent.',
    sending_one: 'Sending {{count, number}} edit…',
    sending_other: 'Sending {{count, number}} edits…',
    refused_one: '{{count, number}} edit wasn’t saved.',
    refused_other: '{{count, number}} edits weren’t saved.',
    review: 'Review',
    downloading: 'The rest of your crate is still to download.'
  },
  readOnly: {
    records_one: 'Free holds {{recordCount}} records, so your newest {{count, number}} is read-only. Guests can still cue it.',
    records_other: 'Free holds {{recordCount}} records, so your newest {{count, number}} are read-only. Guests can still cue them.',
    record: 'Read-only: on Free you can edit your oldest {{recordCount}} records. This one can still be cued or deleted.',
    sets_one: 'Free holds {{setCount}} sets, so your newest {{count, number}} is read-only. You can still open it.',
    sets_other: 'Free holds {{setCount}} sets, so your newest {{count, number}} are read-only. You can still open them.',
    set: 'Read-only: on Free you can edit your oldest {{setCount}} sets. This one can still be opened or deleted.'
  },
  record: {
    title: 'Record',
    missing: 'Not in the crate',
    shelf: 'Shelf',
    lookupPending: 'Looking up the cover, year and tracklist.',
    unmatched: 'No match was found, so it is saved as entered.',
    editTracks: 'Edit tracklist',
    addTracks: 'Add a tracklist',
    guests: 'Guests',
    availabilityHint: 'Turn off while it is lent out or damaged.',
    noSets: 'Not in any set',
    details: 'Details',
    added: 'Added',
    sources: {
      apple: 'Listen on Apple Music',
      deezer: 'Data from Deezer',
      discogs: 'Data provided by Discogs'
    },
    manage: 'Manage',
    chooseMatch: 'Choose a different match',
    delete: 'Delete record'
  },
  cover: {
    change: 'Change cover',
    take: 'Take a photo',
    choose: 'Choose a photo',
    remove: 'Remove cover',
    uploading: 'Uploading the cover…',
    saved: 'Cover changed',
    permissionDenied: 'Allow camera and photo access to add a cover.'
  },
  form: {
    title: 'Edit record',
    invalidYear: 'Enter a year like 1973.',
    bpmHint: 'Type it, or tap along with the beat.',
    invalidBpm: 'Enter a tempo from {{min}} to {{max}}.',
    tapTempo: 'Tap tempo',
    shelfHint: 'Shown on its cues. Guests never see it.',
    aliasesHint: 'One a line. Search finds these too: 비틀즈 for The Beatles.',
    invalidAliases: 'Enter up to {{maxCount}} short names.'
  },
  tracks: {
    trackTitle: 'Track title',
    position: 'Position',
    duration: 'Length',
    invalidPosition: 'Use a short one that no other track has.',
    invalidDuration: 'Enter it like 4:14.',
    untitled: 'No title yet',
    add: 'Add track',
    startSide: 'Start side {{side}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove track',
    emptyTitle: 'No tracks yet',
    emptyText: 'With a tracklist, guests can ask for one song.'
  },
  edits: {
    title: 'Unsent edits',
    waiting: 'Waiting',
    refused: 'Not saved',
    types: {
      addRecord: 'Add record',
      updateRecords: 'Edit',
      deleteRecords: 'Delete',
      createSet: 'New set',
      renameSet: 'Rename set',
      addSetRecords: 'Add to set',
      removeSetRecords: 'Remove from set',
      deleteSet: 'Delete set',
      unreadable: 'Damaged edit'
    },
    unreadableReason: 'An edit on this device couldn’t be read. Check your latest changes and make it again.',
    emptyTitle: 'All sent',
    emptyText: 'No edits are waiting on this device.'
  },
  sets: {
    title: 'Sets',
    new: 'New set',
    name: 'Set name',
    nameHint: 'A theme or a night: City Pop, Rainy Sunday.',
    create: 'Create set',
    created: 'Set created',
    choose: 'Choose sets',
    wholeCrate: 'Whole crate',
    open: 'Open tonight',
    openNamed: 'Open tonight: {{name}}',
    isOpen: 'Open to guests',
    hint: 'Guests see and cue only what is open. Cues already waiting are kept.',
    offline: 'Offline. You can edit sets, but opening one needs a connection.',
    emptyTitle: 'No sets yet',
    emptyText: 'Group records by theme, then open just that set to guests for the night.'
  },
  set: {
    title: 'Set',
    missing: 'This set is gone',
    options: 'Set options',
    addRecords: 'Add records to this set',
    chooseRecords: 'Choose records',
    addCount_one: 'Add {{count, number}} record',
    addCount_other: 'Add {{count, number}} records',
    emptyTitle: 'An empty set',
    emptyText: 'Pick its records from your crate.',
    nothingToAddTitle: 'Nothing to add',
    nothingToAddText: 'Your crate has no other records.',
    rename: 'Rename set',
    delete: 'Delete set',
    deleteTitle: 'Delete this set?',
    deleteText: 'Its records stay in your crate.',
    deleteOpenTitle: 'Delete the open set?',
    deleteOpenText: 'Guests are picking from this set. Deleting it opens your whole crate to them.',
    deleteOpenConfirm: 'Delete and open the crate'
  }
}
