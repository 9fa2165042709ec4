export default {
  title: 'Inbox',
  unreadLabel_one: 'Inbox, {{count}} unread',
  unreadLabel_other: 'Inbox, {{count}} unread',
  booth: 'Booth',
  boothPreview: 'Booth: {{text}}',
  message: 'Message',
  send: 'Send',
  mute: 'Mute',
  unmute: 'Unmute',
  muted: 'Muted',
  muteGuest: 'Mute {{nickname}}',
  muteText: 'Their cues and messages will be refused. You can unmute them from the inbox.',
  passCues_one: 'Also pass their {{count}} waiting cue',
  passCues_other: 'Also pass their {{count}} waiting cues',
  mutedToast: '{{nickname}} is muted',
  mutedBanner: 'This guest can’t cue or send messages.',
  empty: {
    title: 'No messages',
    text: 'When a guest writes to the booth, it shows up here.',
    threadText: 'What you write appears on this guest’s page.'
  },
  quickReplies: {
    greatPick: 'Great pick.',
    comingUp: 'Coming up soon.',
    notTonight: 'Not quite tonight’s mood, sorry.',
    cannotFind: 'Can’t find that record right now.',
    thanks: 'Thank you!',
    notInCrate: 'We don’t have that one, sorry.',
    comeOver: 'Come by the booth.'
  }
}
