export default {
  title: 'Plan',
  names: {
    free: 'Free',
    pro: 'Pro'
  },
  products: {
    pro_yearly: {
      name: 'Pro, yearly',
      period: 'Yearly',
      terms: 'Renews every year until you cancel.'
    },
    pro_monthly: {
      name: 'Pro, monthly',
      period: 'Monthly',
      terms: 'Renews every month until you cancel.'
    },
    pro_dj_lifetime: {
      name: 'Pro, lifetime',
      period: 'Lifetime',
      terms: 'Pay once and keep it.'
    }
  },
  benefits: {
    crate: 'Unlimited records, sets and imports',
    venue: '{{maxCount}} staff accounts and cue tickets',
    branding: 'Tip link and your own accent color',
    history: 'Full history, guest stats, CSV export'
  },
  limits: {
    records: '{{usedCount, number}} of {{maxCount}} records',
    sets: '{{usedCount, number}} of {{maxCount}} sets',
    appleImports: '{{usedCount, number}} of {{maxCount}} Apple Music import'
  },
  reasons: {
    records: 'Your crate is full',
    sets: 'No room for another set',
    appleImports: 'Your free import is used',
    readOnly: 'Read-only on Free',
    plan: 'Get the whole booth',
    accentColor: 'Make it your color',
    tipLink: 'Let guests tip you',
    history: 'Keep every night',
    linerNotes: 'Know your room',
    export: 'Export your crate',
    staff: 'Share the booth',
    printer: 'Print every cue'
  },
  readOnlyText: 'Free keeps your oldest {{recordCount}} records and {{setCount}} sets editable. The rest can still be cued and deleted.',
  goPro: 'Go Pro',
  restore: 'Restore purchase',
  notNow: 'Not now',
  purchase: {
    pending: 'Your purchase is waiting for approval. Pro starts as soon as it goes through.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    notFound: 'This store account has no purchase to restore.',
    unavailable: 'Purchases aren’t available in this app. To get Pro, contact whoever provides Cueslip to you.'
  },
  upgradedTitle: 'You’re on Pro',
  activeUntil: 'until {{date}}',
  ended: 'Pro ended',
  usage: {
    recordCount: 'Records',
    setCount: 'Sets',
    appleImportCount: 'Apple Music imports'
  },
  usedOfMax: '{{usedCount, number}} of {{maxCount}}',
  unlimited: 'Unlimited',
  included: 'Included',
  withPro: 'With Pro',
  suspendedFeature: 'Paused on Free. It comes back with Pro.',
  downgrade: {
    title: 'Nothing is lost',
    records_one: '{{count, number}} record is read-only',
    records_other: '{{count, number}} records are read-only',
    sets_one: '{{count, number}} set is read-only',
    sets_other: '{{count, number}} sets are read-only',
    venue: 'Older nights, your accent color, tip link, staff and printing are paused, and return with Pro.',
    dj: 'Older nights, your accent color and tip link are paused, and return with Pro.'
  }
}
