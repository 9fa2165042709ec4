export default {
  title: 'Liner Notes',
  genre: 'Genre',
  decade: 'Decade',
  bpm: 'BPM',
  otherGenres: 'Other',
  bpmRange: '{{start}} to {{end}} BPM',
  cueCount_one: '{{count, number}} cue',
  cueCount_other: '{{count, number}} cues',
  noValues: 'No record has this filled in yet.',
  mostCued: 'Most cued',
  noCues: 'Your top ten appears once guests start cueing.',
  allTime: 'All time',
  nights: 'Nights',
  cues: 'Cues',
  noNights: 'Trends appear after your first night ends.',
  byMonth: 'Cues by month',
  byHour: 'Busiest hours',
  deeper: 'Go deeper',
  locked: 'Pro adds every past night, all-time trends, your busiest hours, never-cued records and stats for each guest.',
  empty: {
    title: 'No notes yet',
    text: 'Add records, and see your crate by genre, decade and tempo.'
  },
  guests: {
    title: 'Guests',
    emptyTitle: 'No guests yet',
    emptyText: 'Each guest who cues a record is listed here.'
  },
  neverCued: {
    title: 'Never cued',
    emptyTitle: 'Nothing overlooked',
    emptyText: 'Guests have cued every record in your crate.'
  }
}
