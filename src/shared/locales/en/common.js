export default {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  clearSearch: 'Clear search',
  openSettings: 'Open settings',
  seePro: 'See Pro',
  bpm: '{{bpm}} BPM',
  tabs: {
    cue: 'Cue',
    crate: 'Crate',
    tonight: 'Tonight',
    notes: 'Notes',
    settings: 'Settings'
  },
  validation: {
    required: 'Fill this in.',
    tooLong: 'This is too long.',
    invalid: 'Check this entry.'
  },
  discard: {
    title: 'Discard changes?',
    text: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing'
  }
}
