export default {
  title: 'Shelf photo',
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose a photo',
  retake: 'Use another photo',
  cameraRefused: 'The camera is off for Cueslip. Allow it, or choose a photo.',
  introduction: {
    title: 'A shelf at a time',
    text: 'We read the spines, and you confirm each record. The photo is deleted once it’s read.'
  },
  tips: {
    title: 'For the best read',
    distance: {
      label: 'Get close',
      detail: 'Fill the frame with 20 to 30 spines.'
    },
    light: {
      label: 'Light it well',
      detail: 'House lights up, and no flash or glare.'
    },
    angle: {
      label: 'Shoot straight on',
      detail: 'Line the spines up, and hold still.'
    }
  },
  progress: {
    step: 'Step {{step}} of {{stepCount}}',
    uploading: {
      title: 'Uploading the photo',
      text: 'Keep this screen open.',
      failed: 'The photo wasn’t uploaded.'
    },
    recognizing: {
      title: 'Reading the spines',
      text: 'A full shelf takes about half a minute.',
      failed: 'The spines weren’t read.'
    }
  },
  empty: {
    title: 'No records found',
    text: 'Move closer, add light, and check that the lettering is sharp.'
  },
  review: {
    photoLabel_one: 'Your photo, with {{count, number}} record outlined',
    photoLabel_other: 'Your photo, with {{count, number}} records outlined in list order',
    summary: '{{spineCount}} read · {{matchCount}} matched',
    confirmAll: 'Confirm all',
    clearAll: 'Clear all',
    correct: 'Change record {{number}}',
    unmatched: 'No match. Search or type it in.',
    searchIncomplete: 'The music services didn’t answer for some records.',
    missedHint: 'Missed a few? Photograph them closer next. Nothing is added twice.',
    overLimit_one: 'Free has room for {{count, number}} more record.',
    overLimit_other: 'Free has room for {{count, number}} more records.',
    addNone: 'Add records',
    add_one: 'Add {{count, number}} record',
    add_other: 'Add {{count, number}} records'
  },
  location: {
    button: 'Shelf',
    title: 'Shelf location',
    hint: 'Saved on every record from this photo.'
  },
  correction: {
    title: 'Which record?',
    typeIn: 'Type it in',
    confirm: 'Confirm record'
  }
}
