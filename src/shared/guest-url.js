/** Returns the address in a booth's printed QR code. Its form must stay valid in every later release. */
export function getGuestUrl ({ guestBaseUrl, qrSlug }) {
  return `${guestBaseUrl}/b/${qrSlug}`
}

/** An uploaded cover is stored as a path on the guest server, so that it survives a change of guestBaseUrl. */
export function getAbsoluteCoverUrl ({ guestBaseUrl, coverUrl }) {
  return coverUrl?.startsWith('/') ? `${guestBaseUrl}${coverUrl}` : coverUrl ?? null
}
