// Maximum lengths in graphemes, applied the same way by both apps and the server.

export const TEXT_LIMITS = Object.freeze({
  boothName: 60,
  nickname: 24,
  note: 280,
  reply: 140,
  message: 280,
  setName: 60,
  recordText: 300,
  genre: 60,
  shelfLocation: 60,
  trackPosition: 16
})

/** Bounds the stored size of a text. The longest standard emoji sequence is 35 bytes of UTF-8. */
export const MAX_BYTES_PER_GRAPHEME = 36
