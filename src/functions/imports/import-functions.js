import { MAX_CSV_BYTES } from '#shared/imports/csv-file.js'
import {
  fetchYoutubePlaylistsSchema, fixImportItemSchema, importCsvSchema, importPlaylistSchema, importReferenceSchema,
  importShelfRecordsSchema, previewCsvSchema
} from '#shared/schemas/import.js'

import { fixImportItem } from './fix-import-item.js'
import { importCsv, previewCsv } from './import-csv.js'
import { handleJobCreated, runOpenImportJobs } from './import-job.js'
import { cancelImport, resumeImport } from './import-lifecycle.js'
import { fetchYoutubePlaylists, importPlaylist } from './import-playlist.js'
import { deleteExpiredImports, deleteImport } from './import-retention.js'
import { importShelfRecords } from './import-shelf-records.js'

const LONG_CALL_OPTIONS = { memory: '512MiB', timeoutSeconds: 120 }
// Base64 adds a third. The rest lets a file that is just over the limit be refused as FILE_TOO_LARGE.
const CSV_CALL_SETTINGS = { options: LONG_CALL_OPTIONS, maxPayloadBytes: MAX_CSV_BYTES * 2 }

/** Defines an owner's callable whose handler takes `{ target, booth, input }` for the import in input.importId. */
function defineImportCallable ({ handler, ...definition }) {
  return {
    ...definition,
    access: 'owner',
    handler: ({ context, caller: { boothId, booth }, input }) => handler({ target: { context, boothId, importId: input.importId }, booth, input })
  }
}

export const importFunctions = {
  callables: {
    previewCsv: { access: 'owner', schema: previewCsvSchema, handler: previewCsv, ...CSV_CALL_SETTINGS },
    fetchYoutubePlaylists: { access: 'owner', schema: fetchYoutubePlaylistsSchema, handler: fetchYoutubePlaylists },
    importCsv: defineImportCallable({ schema: importCsvSchema, handler: importCsv, ...CSV_CALL_SETTINGS }),
    importPlaylist: defineImportCallable({ schema: importPlaylistSchema, handler: importPlaylist, options: LONG_CALL_OPTIONS }),
    importShelfRecords: defineImportCallable({ schema: importShelfRecordsSchema, handler: importShelfRecords, maxPayloadBytes: 400_000 }),
    cancelImport: defineImportCallable({ schema: importReferenceSchema, handler: cancelImport, options: LONG_CALL_OPTIONS }),
    resumeImport: defineImportCallable({ schema: importReferenceSchema, handler: resumeImport, options: LONG_CALL_OPTIONS }),
    deleteImport: defineImportCallable({ schema: importReferenceSchema, handler: deleteImport }),
    fixImportItem: defineImportCallable({ schema: fixImportItemSchema, handler: fixImportItem })
  },
  triggers: {
    startImportJob: {
      documentPattern: 'booths/{boothId}/importJobs/{jobId}',
      handler: handleJobCreated,
      options: { memory: '512MiB', timeoutSeconds: 540 }
    }
  },
  scheduledJobs: [runOpenImportJobs, deleteExpiredImports]
}
