export default {
  title: 'Staff',
  text: 'Up to {{maxCount}} people can run the Cue and Tonight on their own phones. The crate and the plan stay yours.',
  emptyTitle: 'No staff yet',
  venuesOnly: 'Venues only',
  dj: {
    title: 'Staff is for venues',
    text: 'A DJ booth can’t invite staff. You can sign in on as many of your own devices as you like.'
  },
  seats: '{{usedCount}} of {{maxCount}} seats',
  statuses: {
    active: 'Active',
    invited: 'Invited, not joined yet',
    suspended: 'Paused'
  },
  invite: 'Invite staff',
  inviteHint: 'They join with this exact email. You send them the invite next.',
  inviteAndShare: 'Invite and share',
  inviteMessage: 'You’re invited to the staff of {{boothName}} on Cueslip. Open the Cueslip app, tap “Join as staff” and use this email: {{email}}',
  openInvite: 'Open invite',
  shareInvite: 'Share the invite again',
  cancelInvite: 'Cancel the invite',
  remove: {
    title: 'Remove from staff?',
    text: '{{email}} loses access at once. You can invite them again later.',
    confirm: 'Remove'
  }
}
