export default {
  sections: {
    guestPage: 'Guest page',
    booth: 'Booth',
    app: 'App',
    account: 'Account'
  },
  dataSources: {
    title: 'Data sources',
    text: 'Covers, tracklists and previews come from Apple Music, Deezer and Discogs. Each record links to its sources.'
  },
  boothTypes: {
    venue: 'Venue booth',
    dj: 'DJ booth'
  },
  offline: 'Offline. Reconnect to change the booth.',
  cap: {
    title: 'Cues per guest',
    text: 'How many each guest gets in a night. Passed and cancelled cues don’t count.',
    off: 'No limit'
  },
  noRepeats: 'No repeats tonight',
  noRepeatsDetail: 'A record plays once a night',
  tvDisplay: {
    title: 'TV display',
    text: 'Open this link in the browser of a TV or projector. It shows what’s playing, what’s next and your QR.'
  },
  quietRoom: 'Quiet room',
  quietRoomDetail: 'No previews or chimes for guests',
  notSet: 'Not set',
  renameHint: 'Your printed QR codes keep working.',
  export: 'Export crate',
  exportEmpty: 'Your crate has no records to export yet.',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark'
  },
  otherBooth: 'Invited to another booth?',
  signOut: {
    title: 'Sign out?',
    text: 'Cues and alerts stop on this device. The booth stays as it is.',
    unsentEdits_one: '{{count, number}} crate edit hasn’t been sent, and is lost if you sign out now.',
    unsentEdits_other: '{{count, number}} crate edits haven’t been sent, and are lost if you sign out now.'
  },
  accent: {
    title: 'Accent color',
    hex: 'Hex code',
    hint: 'Colors your booth, guest page and story cards. Shades are adjusted so that text stays readable.',
    invalid: 'Use six digits from 0–9 and A–F.',
    presets: {
      vermilion: 'Vermilion',
      amber: 'Amber',
      yellow: 'Yellow',
      lime: 'Lime',
      green: 'Green',
      teal: 'Teal',
      blue: 'Blue',
      violet: 'Violet',
      pink: 'Pink',
      brass: 'Brass'
    }
  },
  tip: {
    title: 'Tip link',
    text: 'Adds a Tip button to your guest page. It opens your own payment page, so tips go straight to you.',
    link: 'Payment link',
    hint: 'Leave it empty to hide the button.',
    invalid: 'Use a full link that starts with https://'
  },
  preview: {
    label: 'Preview of your guest page',
    record: 'Your record',
    tip: 'Tip',
    cue: 'Cue this record'
  }
}
