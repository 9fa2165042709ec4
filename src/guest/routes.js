// Every address of the guest page, below /b/{qrSlug}.

import { getGuestUrl } from '#shared/guest-url.js'

export const PATHS = Object.freeze({
  crate: '/',
  record: '/records/:recordId',
  status: '/cues',
  chat: '/chat',
  display: '/display'
})

export function getBasename ({ qrSlug }) {
  return getGuestUrl({ guestBaseUrl: '', qrSlug })
}

export function getRecordPath ({ recordId }) {
  return PATHS.record.replace(':recordId', recordId)
}
