export default {
  email: 'Email',
  invalidEmail: 'Check this email address.',
  password: 'Password',
  passwordLength: 'Use at least {{minLength}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  boothName: 'Booth name',
  boothNameHint: 'Guests see it when they scan your QR.',
  signIn: 'Sign in',
  signInText: 'For booth owners and staff. Guests just scan the QR.',
  signOut: 'Sign out',
  createOwnBooth: 'Create my own booth instead',
  welcome: {
    eyebrow: 'For vinyl bars and DJs',
    steps: {
      print: 'Put one QR on your tables',
      cue: 'Guests cue from your crate',
      play: 'You drop the needle'
    },
    createBooth: 'Create a booth',
    joinAsStaff: 'Invited? Join as staff'
  },
  create: {
    title: 'New booth',
    submit: 'Create booth',
    type: 'Booth type',
    types: {
      venue: {
        name: 'Venue',
        text: 'A bar, café or listening room',
        hint: 'Free to start. Pro is a subscription, with staff and a ticket printer. The type can’t be changed later.'
      },
      dj: {
        name: 'DJ',
        text: 'Your crate, at any gig',
        hint: 'Free to start. Pro is one purchase, without staff or a ticket printer. The type can’t be changed later.'
      }
    }
  },
  reset: {
    link: 'Forgot your password?',
    title: 'Reset password',
    text: 'We’ll email you a link to set a new one.',
    submit: 'Send link',
    sentTitle: 'Check your inbox',
    sentText: 'If {{email}} has an account, its link is on the way.',
    backToSignIn: 'Back to sign in'
  },
  join: {
    title: 'Join as staff',
    text: 'Create an account with the email that the owner invited.',
    submit: 'Create account',
    signInLink: 'Have an account? Sign in',
    oneBoothText: 'An account belongs to one booth. If yours already has one, ask for an invite to a different email, and join as staff with that.'
  },
  verify: {
    title: 'Verify your email',
    text: 'To join a booth as staff, open the verification link in your inbox, then come back here.',
    check: 'I’ve verified it',
    resend: 'Send a new link',
    resent: 'A new link is on its way.'
  },
  invites: {
    unknown: {
      title: 'Your invites',
      text: 'Booths that invited this email are listed here.'
    },
    none: {
      title: 'No invite yet',
      text: 'Ask the owner to invite this email from Settings, under Staff.'
    },
    found: {
      title: 'You’re invited',
      text: 'As staff you run the Cue and Tonight from this device.'
    },
    accept: 'Join {{boothName}}',
    checkAgain: 'Check again'
  },
  offline: {
    title: 'Waiting for a connection',
    text: 'This device has no saved copy of your booth yet. It opens by itself once you’re online.'
  },
  revoked: {
    removed: {
      title: 'Staff access ended',
      text: 'You’re no longer on the staff of {{boothName}}. Your account can join another booth or create its own.'
    },
    boothDeleted: {
      title: 'This booth has closed',
      text: 'The owner deleted {{boothName}}. Your account can join another booth or create its own.'
    },
    unknownBooth: 'this booth',
    continue: 'Continue'
  },
  suspended: {
    title: 'Staff access is paused',
    text: '{{boothName}} is no longer on Pro. The booth opens here again as soon as its owner renews.'
  },
  deleting: {
    title: 'Deleting your booth',
    text: 'Guests and staff can no longer reach it. The rest finishes by itself, even if you close the app.'
  },
  delete: {
    owner: {
      title: 'Delete booth',
      text: 'This deletes your booth and your account, {{email}}.',
      done: 'Your booth and account are deleted.'
    },
    staff: {
      title: 'Delete account',
      text: 'This deletes your account, {{email}}, and ends any staff access it has. No booth’s records or history are touched.',
      done: 'Your account is deleted.'
    },
    effectsTitle: 'What happens',
    effects: {
      data: 'Your crate, sets, photos, messages and history are erased.',
      qrCode: 'Printed QR codes tell guests that the booth has closed.',
      staff: 'Any staff lose access, and keep their own accounts.',
      plan: 'Pro ends. Cancel any subscription where you bought it.'
    },
    passwordHint: 'Enter it again to show it’s you.',
    confirmTitle: 'Delete for good?',
    confirmText: 'This can’t be undone.',
    confirm: 'Delete for good'
  }
}
