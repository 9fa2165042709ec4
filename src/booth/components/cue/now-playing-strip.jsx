// SCAFFOLD(lead)
export function NowPlayingStrip () {
  return null
}
