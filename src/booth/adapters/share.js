import { File, Paths } from 'expo-file-system'
import Share from 'react-native-share'

/** Each of uris is a data URI or a file in the internal cache, the only directory that Android's provider exposes. */
async function shareFiles ({ uris, mimeType }) {
  await Share.open({ urls: uris, type: mimeType, useInternalStorage: true, failOnCancel: false })
}

async function shareTextFile ({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  // iOS can drop a leading byte order mark from a string, and Excel needs it.
  file.write(new TextEncoder().encode(text))
  await shareFiles({ uris: [file.uri], mimeType })
}

async function shareText ({ text }) {
  await Share.open({ message: text, failOnCancel: false })
}

export const share = { shareFiles, shareTextFile, shareText }
