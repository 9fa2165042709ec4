// The server's whole surface, by subject.

import { boothFunctions } from './booths/booth-functions.js'
import { crateFunctions } from './crate/crate-functions.js'
import { cueFunctions } from './cues/cue-functions.js'
import { guestServerFunctions } from './guest-server/guest-server-functions.js'
import { guestFunctions } from './guests/guest-functions.js'
import { heartFunctions } from './hearts/heart-functions.js'
import { imageFunctions } from './images/image-functions.js'
import { importFunctions } from './imports/import-functions.js'
import { lookupFunctions } from './lookups/lookup-functions.js'
import { planFunctions } from './plans/plan-functions.js'
import { sessionFunctions } from './sessions/session-functions.js'
import { staffFunctions } from './staff/staff-functions.js'

const SUBJECTS = [
  boothFunctions, crateFunctions, cueFunctions, guestFunctions, guestServerFunctions, heartFunctions, imageFunctions,
  importFunctions, lookupFunctions, planFunctions, sessionFunctions, staffFunctions
]

/** By function name: `{ access, schema, handler({ context, caller, input }), options?, maxPayloadBytes? }`. */
export const CALLABLES = Object.assign({}, ...SUBJECTS.map((subject) => subject.callables))

/** By function name: `{ documentPattern, handler({ context, params, document }), options? }`, run on creation. */
export const TRIGGERS = Object.assign({}, ...SUBJECTS.map((subject) => subject.triggers))

/** By function name: a function of `{ context }` that runs every minute. */
export const SCHEDULED_JOBS = Object.fromEntries(SUBJECTS.flatMap((subject) => subject.scheduledJobs ?? []).map((runJob) => [runJob.name, runJob]))
