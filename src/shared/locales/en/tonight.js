export default {
  title: 'Tonight',
  setList: 'Set list',
  shareCard: 'Share card',
  played: 'Played',
  guests_one: 'Guest',
  guests_other: 'Guests',
  hearts_one: 'Heart',
  hearts_other: 'Hearts',
  lastNight: 'Latest night · {{date}}',
  empty: {
    title: 'Nothing played yet',
    text: 'Every record that you play joins this set list.',
    action: 'Go to the Cue'
  },
  end: {
    action: 'End night',
    title: 'End the night?',
    text: 'Cues close, and every guest’s count starts again next time.',
    waiting_one: '{{count}} cue is still waiting. Its guest will be told that the night has ended.',
    waiting_other: '{{count}} cues are still waiting. Their guests will be told that the night has ended.',
    summaryTitle: 'That’s a wrap'
  },
  history: {
    title: 'Past nights',
    playedCount_one: '{{count, number}} played',
    playedCount_other: '{{count, number}} played',
    guestCount_one: '{{count, number}} guest',
    guestCount_other: '{{count, number}} guests',
    emptyTitle: 'No past nights',
    emptyText: 'A night is kept here once it ends.',
    lockedTitle: 'Every night, kept',
    lockedText: 'The free plan shows your latest night. Earlier ones are saved, and Pro opens them all.'
  },
  card: {
    recordCount_one: '{{count}} record',
    recordCount_other: '{{count}} records',
    label: 'Card {{number}} of {{total}}',
    share_one: 'Share {{count}} card',
    share_other: 'Share {{count}} cards',
    shareText: 'Share as text'
  }
}
