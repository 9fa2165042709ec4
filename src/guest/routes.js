// Every address of the guest page, below /b/{qrSlug}.

export const PATHS = Object.freeze({
  crate: '/',
  record: '/records/:recordId',
  status: '/cues',
  chat: '/chat',
  display: '/display'
})

export function getRecordPath ({ recordId }) {
  return PATHS.record.replace(':recordId', recordId)
}
