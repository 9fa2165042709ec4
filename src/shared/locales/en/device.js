export default {
  printer: {
    title: 'Printer',
    status: {
      ready: 'Ready',
      failing: 'Needs attention',
      unpaired: 'Not paired',
      needsPro: 'Pro',
      needsVenue: 'Venues only'
    },
    lockedTitle: 'A ticket for every cue',
    needsPro: 'With Pro, each cue prints on your receipt printer with its shelf and the guest’s note.',
    needsVenue: 'Ticket printing is part of Pro for venues. DJ booths don’t include it.',
    intro: 'Each new cue prints as a ticket. Use any ESC/POS receipt printer on the same network as this device.',
    address: 'Printer address',
    addressHint: 'Most printers print their IP address if you hold FEED while switching them on.',
    addressInvalid: 'Enter an address like 192.168.1.50.',
    paperWidth: 'Paper width',
    paperWidthValue: '{{widthMm}} mm',
    pair: 'Pair and print a test',
    printTest: 'Print a test ticket',
    testSent: 'Test ticket sent.',
    localNetworkHint: 'Cueslip also needs Local Network access.',
    pairedTitle: 'Paired with this device',
    change: 'Change printer or paper',
    unpair: 'Unpair',
    unpairTitle: 'Unpair the printer?',
    unpairText: 'New cues will no longer print from this device.',
    keepOpen: 'Keep Cueslip open on this device to print. Tickets missed while it is closed are offered when you return.',
    printsWhileLocked: 'During a night, tickets keep printing from this device with the screen locked.',
    sampleTitle: 'Sample ticket'
  },
  sample: {
    nickname: 'Night Owl',
    note: 'For the table by the window.'
  },
  ticket: {
    shelf: 'Shelf {{shelfLocation}}',
    testTitle: 'Test ticket',
    testText: 'Cues will print here.',
    printing: 'Printing…',
    unprinted: 'Not printed',
    reprint: 'Reprint',
    unprintedCount_one: '{{count, number}} ticket has not printed.',
    unprintedCount_other: '{{count, number}} tickets have not printed.',
    printAll: 'Print',
    skipAll: 'Skip these tickets'
  },
  live: {
    waiting: 'Waiting',
    waitingCount: '{{waitingCount, number}} waiting',
    updated: 'Updated {{time}}',
    channelName: 'Now playing and waiting cues'
  },
  alerts: {
    title: 'Alerts',
    on: 'On',
    off: 'Off',
    newCue: 'New cue from {{nickname}}',
    newMessage: 'Message from {{nickname}}',
    channelName: 'New cues and messages'
  },
  crash: {
    title: 'The needle skipped',
    text: 'Something went wrong on this screen. Your crate and your cues are safe.',
    goBack: 'Back to the start'
  }
}
