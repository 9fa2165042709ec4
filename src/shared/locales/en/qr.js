export default {
  title: 'QR code',
  show: 'Show the QR',
  scanToCue: 'Scan to cue',
  print: 'Print QR',
  shareLink: 'Share link',
  permanence: 'Print it once. The code stays the same when you rename the booth or change the set.',
  layout: 'Layout',
  layouts: {
    poster: {
      label: 'Poster',
      detail: 'One full page for the wall or the door'
    },
    tableCards: {
      label: 'Table cards',
      detail: 'Four to a page, with lines to cut along'
    }
  },
  paper: 'Paper',
  papers: {
    a4: 'A4',
    letter: 'Letter'
  },
  createPdf: 'Print or save PDF',
  poster: {
    headline: 'Pick the next record',
    instructions: 'Scan, browse our records and cue a track.',
    reassurance: 'No app. No sign-up.'
  }
}
