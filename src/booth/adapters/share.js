import { File, Paths } from 'expo-file-system'
import Share from 'react-native-share'

async function shareFiles ({ uris, mimeType }) {
  // view-shot returns a bare path on iOS.
  const urls = uris.map((uri) => uri.startsWith('/') ? `file://${uri}` : uri)
  await Share.open({ urls, type: mimeType, failOnCancel: false })
}

async function shareTextFile ({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(text)
  await shareFiles({ uris: [file.uri], mimeType })
}

async function shareText ({ text }) {
  await Share.open({ message: text, failOnCancel: false })
}

export const share = { shareFiles, shareTextFile, shareText }
