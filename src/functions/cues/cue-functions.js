import {
  createCueSchema, createOperatorCueSchema, cueActionSchema, guestCueActionSchema, moveCueSchema, passCueSchema, replyToCueSchema
} from '#shared/schemas/cue.js'

import { createCue } from './create-cue.js'
import { createOperatorCue } from './create-operator-cue.js'
import { finishCue, moveCue, passCue, playCue, replyToCue } from './cue-actions.js'
import { undoCueAction } from './undo-cue-action.js'
import { withdrawCue } from './withdraw-cue.js'

export const cueFunctions = {
  callables: {
    createCue: { access: 'guest', schema: createCueSchema, handler: createCue },
    withdrawCue: { access: 'guest', schema: guestCueActionSchema, handler: withdrawCue },
    createOperatorCue: { access: 'member', schema: createOperatorCueSchema, handler: createOperatorCue },
    playCue: { access: 'member', schema: cueActionSchema, handler: playCue },
    finishCue: { access: 'member', schema: cueActionSchema, handler: finishCue },
    passCue: { access: 'member', schema: passCueSchema, handler: passCue },
    replyToCue: { access: 'member', schema: replyToCueSchema, handler: replyToCue },
    moveCue: { access: 'member', schema: moveCueSchema, handler: moveCue },
    undoCueAction: { access: 'member', schema: cueActionSchema, handler: undoCueAction }
  }
}
