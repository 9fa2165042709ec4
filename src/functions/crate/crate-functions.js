import { MAX_RECORD_BYTES } from '#shared/crate/crate-limits.js'
import { CRATE_EDIT_SCHEMAS, openSetSchema } from '#shared/schemas/crate-edits.js'

import { addRecord, deleteRecords, updateRecords } from './edit-records.js'
import { addSetRecords, createSet, deleteSet, openSet, removeSetRecords, renameSet } from './edit-sets.js'

export const crateFunctions = {
  callables: {
    addRecord: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.addRecord, handler: addRecord, maxPayloadBytes: MAX_RECORD_BYTES },
    updateRecords: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.updateRecords, handler: updateRecords, maxPayloadBytes: MAX_RECORD_BYTES },
    deleteRecords: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.deleteRecords, handler: deleteRecords },
    createSet: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.createSet, handler: createSet },
    renameSet: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.renameSet, handler: renameSet },
    addSetRecords: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.addSetRecords, handler: addSetRecords },
    removeSetRecords: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.removeSetRecords, handler: removeSetRecords },
    deleteSet: { access: 'owner', schema: CRATE_EDIT_SCHEMAS.deleteSet, handler: deleteSet },
    openSet: { access: 'owner', schema: openSetSchema, handler: openSet }
  }
}
