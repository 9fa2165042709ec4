import account from './account.js'
import add from './add.js'
import common from './common.js'
import crate from './crate.js'
import cue from './cue.js'
import device from './device.js'
import errors from './errors.js'
import imports from './imports.js'
import inbox from './inbox.js'
import notes from './notes.js'
import plan from './plan.js'
import qr from './qr.js'
import schedule from './schedule.js'
import settings from './settings.js'
import shelf from './shelf.js'
import staff from './staff.js'
import tonight from './tonight.js'

export default {
  account, add, common, crate, cue, device, errors, imports, inbox, notes, plan, qr, schedule, settings, shelf, staff, tonight
}
