export default {
  trackCount_one: '{{count, number}} track',
  trackCount_other: '{{count, number}} tracks',
  sources: {
    apple: 'Apple Music',
    deezer: 'Deezer',
    discogs: 'Data provided by Discogs'
  },
  typeIn: {
    title: 'Type in',
    artist: 'Artist',
    albumTitle: 'Album title',
    submit: 'Add to crate',
    hint: 'We look up the cover, year and tracklist while you type the next one.',
    barcodeHint: 'Saved with barcode {{barcode}}.',
    view: 'View',
    justAdded: 'Just added',
    earlier: 'Added earlier',
    findMatch: 'Find a match'
  },
  lookup: {
    searching: 'Looking it up…',
    offline: 'Saved offline',
    retrying: 'Saved as typed',
    unmatched: 'No match'
  },
  lookupHelp: {
    offline: 'The cover and tracks follow once you’re back online.',
    retrying: 'The music services aren’t answering. We’ll keep trying for the cover and tracks.',
    unmatched: 'It’s in your crate as you typed it, and guests can cue it.'
  },
  search: {
    title: 'Search',
    field: 'Artist or album',
    catalog: 'Where to search',
    allCatalogs: 'All',
    discogsOnly: 'Vinyl on Discogs',
    addAlbum: 'Add {{title}} by {{artist}}',
    added: 'Added {{title}}.',
    inCrate: 'In crate',
    failed: 'Search failed',
    showMore: 'Show more',
    noNewAlbums: 'No new albums in those results.',
    start: {
      title: 'Find a record',
      text: 'Search by artist, album or both. The cover and tracks come with it.'
    },
    empty: {
      title: 'No albums found'
    },
    offline: {
      title: 'You’re offline',
      text: 'Search needs a connection. Typing works without one.'
    }
  },
  barcode: {
    title: 'Barcode',
    field: 'Or type the barcode',
    placeholder: '12 or 13 digits',
    submit: 'Look up barcode',
    empty: {
      title: 'No scans yet',
      text: 'Scan one sleeve after another. Each goes straight into your crate.'
    }
  },
  camera: {
    aim: 'Aim at the barcode',
    torch: 'Flashlight',
    refused: 'Cueslip needs the camera to scan. You can also type the barcode below.',
    allow: 'Allow camera',
    unavailable: 'No camera is available. Type the barcode below.',
    failed: 'The camera had a problem.'
  },
  scan: {
    queued: 'Looking it up…',
    offline: 'Saved until you’re online',
    added: 'Added',
    duplicate: 'Already in your crate',
    unmatched: 'No match',
    failed: 'Not added',
    remove: 'Remove scan {{barcode}}'
  },
  match: {
    title: 'Choose a match',
    editByHand: 'Edit by hand',
    pickChanges: 'Choose what to take from this album.',
    noChanges: 'Your record already has this album’s details.',
    removed: 'This album is no longer listed. Choose another.',
    none: 'None',
    confirm: 'Use this match',
    updated: 'Record updated.',
    changes: {
      name: 'Artist and title',
      cover: 'Cover',
      year: 'Year',
      genre: 'Genre',
      tracks: 'Tracklist',
      bpm: 'BPM',
      aliases: 'Other names'
    }
  }
}
