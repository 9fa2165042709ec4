// The inputs of the callables that edit records and sets.

import { z } from 'zod'

import { MAX_EDIT_RECORD_COUNT } from '#shared/crate/crate-limits.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { createTextSchema, idSchema } from './fields.js'
import { recordFieldsSchema } from './record.js'

export const setNameSchema = createTextSchema(TEXT_LIMITS.setName)

const editSchema = z.object({ operationId: idSchema })
const recordIdsSchema = z.array(idSchema).min(1).max(MAX_EDIT_RECORD_COUNT).overwrite((recordIds) => [...new Set(recordIds)])

/** By function name. These are the edits that the phone queues while it is offline. */
export const CRATE_EDIT_SCHEMAS = {
  addRecord: editSchema.extend({ recordId: idSchema, fields: recordFieldsSchema }),
  updateRecords: editSchema.extend({ recordIds: recordIdsSchema, fields: recordFieldsSchema.partial() }),
  deleteRecords: editSchema.extend({ recordIds: recordIdsSchema }),
  createSet: editSchema.extend({ setId: idSchema, name: setNameSchema }),
  renameSet: editSchema.extend({ setId: idSchema, name: setNameSchema }),
  addSetRecords: editSchema.extend({ setId: idSchema, recordIds: recordIdsSchema }),
  removeSetRecords: editSchema.extend({ setId: idSchema, recordIds: recordIdsSchema }),
  deleteSet: editSchema.extend({ setId: idSchema })
}

/** A null setId opens the whole crate. */
export const openSetSchema = z.object({ setId: idSchema.nullable() })
