export default {
  common: {
    close: 'Close',
    loading: 'Loading',
    browse: 'Browse the crate',
    tooLong: 'Keep it to {{count}} characters.'
  },
  boothNotFound: {
    title: 'No booth here',
    text: 'This booth has closed for good, or the address is mistyped. Scan the QR code again, or ask the staff.'
  },
  pageFailed: {
    title: 'The needle skipped',
    text: 'This page couldn’t load. Any cues you sent are safe.',
    action: 'Reload'
  },
  header: {
    open: 'Taking cues',
    closed: 'Cues closed',
    language: 'Language',
    chime: 'Chime when my record starts',
    tip: 'Tip'
  },
  tabs: {
    label: 'Sections',
    crate: 'Crate',
    status: 'My cues',
    chat: 'Booth',
    unread: '{{count}} unread'
  },
  banners: {
    reconnecting: 'Reconnecting…',
    storageBlocked: 'This browser isn’t saving anything. Keep this page open to follow your cues.',
    opensAt: 'Cues are closed right now. They open at {{time}}.'
  },
  crate: {
    searchLabel: 'Search by artist, album or track',
    search: 'Search records',
    searchCount_one: 'Search {{count, number}} record',
    searchCount_other: 'Search {{count, number}} records',
    clearSearch: 'Clear search',
    random: 'Pick a random record',
    filters: 'Genre and decade',
    all: 'All',
    decade: '{{decade}}s',
    records: 'Records',
    resultCount_one: '{{count, number}} record',
    resultCount_other: '{{count, number}} records',
    waitingMark: 'No. {{position}} in the cue',
    playingMark: 'Now playing',
    playedMark: 'Played tonight',
    emptyTitle: 'No records out yet',
    emptyText: 'The booth hasn’t opened any records for tonight. Check back soon.',
    askBooth: 'Ask the booth',
    noResultsTitle: 'Not in the crate',
    noResultsText: 'Try another spelling, or fewer filters.',
    showAll: 'Show all records'
  },
  record: {
    side: 'Side {{side}}',
    tracks: 'Tracks',
    anyTrack: 'Any track, booth’s pick',
    noTracks: 'No track list for this one. Name a track in your note, or let the booth pick.',
    playPreview: 'Preview {{title}}',
    stopPreview: 'Stop the preview of {{title}}',
    previewFailed: 'That preview couldn’t be played.',
    sources: {
      apple: 'Listen on Apple Music',
      deezer: 'Listen on Deezer',
      discogs: 'Data provided by Discogs'
    },
    note: 'Note for the booth',
    notePlaceholder: 'Add a note (optional)',
    cue: 'Cue “{{title}}”',
    sending: 'Sending…',
    cuesLeft_one: '{{remainingCount}} of {{count}} cue left tonight',
    cuesLeft_other: '{{remainingCount}} of {{count}} cues left tonight',
    notFoundTitle: 'Not out tonight'
  },
  nickname: {
    title: 'What should the booth call you?',
    label: 'Nickname',
    placeholder: 'night owl, table 4…',
    hint: 'Only the booth sees it.',
    required: 'Enter a nickname.',
    submit: 'Continue',
    change: 'Change',
    current: 'You’re “{{nickname}}” to the booth'
  },
  nowPlaying: {
    title: 'Now playing',
    announcement: 'Now playing: {{title}} by {{artist}}',
    heart: 'Heart this record',
    heartHint: 'Double-tap to heart',
    hearted: 'You hearted this'
  },
  status: {
    yourCue: 'Your cue',
    position: 'in the cue',
    wait: 'About {{count}} min',
    upNext: 'Up next',
    playing: 'On now',
    playingText: 'Your record is on the turntable',
    played: 'Played',
    heartCount_one: '{{count, number}} heart from the room',
    heartCount_other: '{{count, number}} hearts from the room',
    playedText: 'Thanks for the pick',
    passed: 'Passed',
    passReasons: {
      operator: 'The booth passed this one',
      recordDeleted: 'This record has left the crate',
      sessionEnded: 'The night ended before this one’s turn'
    },
    you: 'You',
    booth: 'Booth',
    share: 'Share',
    cancel: 'Cancel',
    cancelTitle: 'Cancel this cue?',
    cancelText: '“{{title}}” will lose its place in the cue.',
    cancelConfirm: 'Cancel cue',
    cancelKeep: 'Keep it',
    emptyTitle: 'No cues yet',
    emptyText: 'Pick a record, and follow its place in the cue here.',
    queue: 'In the cue',
    playedTonight: 'Played tonight',
    yours: 'Yours',
    showAll: 'Show all {{count, number}}'
  },
  badges: {
    title: 'Badges',
    earned: 'Badge earned!',
    notEarned: 'Not earned yet',
    firstSpin: {
      name: 'First Spin',
      goal: 'Get one of your cues played.',
      praise: 'Your first cue has played.'
    },
    deepCut: {
      name: 'Deep Cut',
      goal: 'Dig out a record that has been cued here once or never.',
      praise: 'You dug out a record that few have asked for.'
    },
    crowdPleaser: {
      name: 'Crowd Pleaser',
      goal: 'Get 10 hearts on one cue.',
      praise: 'The room loved your pick.'
    }
  },
  alerts: {
    playing: 'Your record is on!',
    message: 'Message from the booth'
  },
  chat: {
    messages: 'Messages',
    field: 'Message the booth',
    send: 'Send',
    unread: 'New',
    emptyTitle: 'Talk to the booth',
    emptyText: 'Ask what’s playing, or for a recommendation. Only the booth reads this.'
  },
  storyCard: {
    title: 'Your story card',
    headline: 'JUST\nCUED',
    imageLabel: 'Story card: just cued {{title}}',
    longPress: 'Press and hold the card to save it, then add it to your story.'
  },
  display: {
    scan: 'Scan to cue a record',
    scanToBrowse: 'Scan to browse the crate',
    closedTitle: 'Thanks for listening',
    qrLabel: 'QR code of this booth’s guest page',
    idleTitle: 'What should we play?',
    emptyQueue: 'Nothing is waiting. Yours could be next.',
    more: 'and {{count, number}} more'
  },
  errors: {
    UNKNOWN: 'Something went wrong. Try again.',
    NETWORK_UNAVAILABLE: 'No connection. Check your signal and try again.',
    RATE_LIMITED: 'That’s a lot at once. Wait a minute and try again.',
    SIGN_IN_QUOTA_REACHED: 'Too many phones have joined from this Wi-Fi. Switch to mobile data and try again.',
    BOOTH_NOT_FOUND: 'This booth no longer exists.',
    WINDOW_CLOSED: 'Cues are closed right now.',
    CAP_REACHED: 'You\'ve used your cues for tonight.',
    DUPLICATE_CUE: 'This record is already No. {{position}} in the cue.',
    ALREADY_PLAYED: 'This record has already played tonight. Pick another.',
    GUEST_MUTED: 'The booth isn’t taking cues or messages from you right now.',
    QUEUE_FULL: 'The cue is full. Try again after a few records.',
    RECORD_NOT_OPEN: 'This record isn’t in tonight’s selection.',
    RECORD_NOT_FOUND: 'This record has left the crate.',
    TRACK_NOT_FOUND: 'That track is no longer listed. Pick another.',
    CUE_STATUS_CHANGED: 'Too late: the booth has already moved on.',
    SESSION_ENDED: 'The night has ended.'
  }
}
