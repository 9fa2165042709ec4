// SCAFFOLD(imports)
export function createFakeYoutubeAuth () {
  return {}
}
