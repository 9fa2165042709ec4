// Imports in a known state. Each start function resolves to the importId, and leaves the job to runImportJobs.

import { randomUUID } from 'node:crypto'

import { TRIGGERS } from '#functions/function-registry.js'
import { runImportJob } from '#functions/imports/import-job.js'
import { formatYoutubePlaylistLink } from '#shared/imports/playlist-link.js'

import { context, fetchBoothCollection } from './backend.js'

export const APPLE_PLAYLIST_LINK = 'https://music.apple.com/us/playlist/late-night-jazz/pl.late-night-jazz'

export function formatNumberedCsv (rowCount) {
  return ['artist,title', ...Array.from({ length: rowCount }, (_, index) => `Imported Artist ${index + 1},Imported Album ${index + 1}`)].join('\n')
}

export function encodeBase64 (text) {
  return Buffer.from(text).toString('base64')
}

export async function startCsvImport ({ ownerClient, text, importId = randomUUID(), fileName = 'crate.csv', ...input }) {
  await ownerClient.importCsv({ importId, fileName, fileBase64: encodeBase64(text), ...input })
  return importId
}

export async function startAppleImport ({ ownerClient, link = APPLE_PLAYLIST_LINK, importId = randomUUID() }) {
  await ownerClient.importPlaylist({ importId, kind: 'apple', link })
  return importId
}

export async function startYoutubeImport ({ ownerClient, playlistId = 'PLfriday-warm-up', accessToken }) {
  const importId = randomUUID()
  await ownerClient.importPlaylist({ importId, kind: 'youtube', link: formatYoutubePlaylistLink(playlistId), accessToken })
  return importId
}

/** Saves the records of the booth's open imports, without looking up their covers and tracks. */
export async function runImportJobs (boothId) {
  for (const job of await fetchBoothCollection(boothId, 'importJobs')) await runImportJob({ context, job })
}

/** Delivers the creation of each of the booth's jobs to the trigger, which also runs the lookups of every booth. */
export async function triggerImportJobs (boothId) {
  for (const job of await fetchBoothCollection(boothId, 'importJobs')) await TRIGGERS.startImportJob.handler({ context, document: job })
}

export async function fetchImportItems ({ boothId, importId }) {
  const chunks = await fetchBoothCollection(boothId, 'imports', importId, 'itemChunks')
  return chunks.flatMap((chunk) => chunk.items)
}

export async function fetchRecordTitles (boothId) {
  const records = await fetchBoothCollection(boothId, 'records')
  return records.map((record) => record.title).sort()
}
