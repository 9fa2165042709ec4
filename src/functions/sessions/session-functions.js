import { endSessionSchema, setScheduleSchema, setWindowStateSchema } from '#shared/schemas/schedule.js'

import { applyScheduleEdges, setSchedule, setWindowState } from './cue-window.js'
import { endIdleSessions, endSession } from './end-session.js'

export const sessionFunctions = {
  callables: {
    setWindowState: { access: 'member', schema: setWindowStateSchema, handler: setWindowState },
    endSession: { access: 'member', schema: endSessionSchema, handler: endSession },
    setSchedule: { access: 'owner', schema: setScheduleSchema, handler: setSchedule }
  },
  scheduledJobs: [applyScheduleEdges, endIdleSessions]
}
