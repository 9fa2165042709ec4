export default {
  title: 'Schedule',
  manual: {
    label: 'Manual',
    detail: 'You open and close it from the Cue screen.'
  },
  daily: {
    label: 'Every day',
    detail: 'It opens and closes by itself. Your own switch holds until the next of these times.'
  },
  hours: 'Hours',
  start: 'Opens',
  end: 'Closes',
  nextDay: 'The next day',
  sameTimes: 'Choose different times to open and close.',
  timeZone: 'Time zone',
  deviceZone: 'Where this device is now'
}
