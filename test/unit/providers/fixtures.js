// The smallest bodies in each provider's wire format.

export function createAppleSong (attributes) {
  return {
    id: '11',
    type: 'songs',
    attributes: { name: 'So What', artistName: 'Miles Davis', url: 'https://music.apple.com/us/album/so-what/1?i=11', ...attributes }
  }
}

export function createAppleAlbum ({ id = '1', tracks, ...attributes } = {}) {
  return { id, type: 'albums', attributes: { name: 'Kind of Blue', artistName: 'Miles Davis', ...attributes }, relationships: tracks && { tracks } }
}

export function createDeezerAlbum (fields) {
  return { id: 2, title: 'Kind of Blue', artist: { name: 'Miles Davis' }, ...fields }
}

export function createDeezerError (code) {
  return { error: { type: 'Exception', message: 'failed', code } }
}

export function createDiscogsRelease (fields) {
  return { id: 3, title: 'Kind Of Blue', artists: [{ name: 'Miles Davis', anv: '', join: '' }], ...fields }
}

export function createDiscogsRow (fields) {
  return { id: 3, type: 'release', title: 'Miles Davis - Kind Of Blue', format: ['Vinyl', 'LP'], ...fields }
}
