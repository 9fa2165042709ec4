import { guestCueActionSchema } from '#shared/schemas/cue.js'

import { MAX_HEART_COUNT_DELAY_MS, updateHeartCount } from './heart-count.js'
import { heartCue } from './heart-cue.js'

export const heartFunctions = {
  callables: {
    heartCue: { access: 'guest', schema: guestCueActionSchema, handler: heartCue }
  },
  triggers: {
    updateHeartCount: {
      documentPattern: 'booths/{boothId}/cues/{cueId}/hearts/{guestId}',
      options: { timeoutSeconds: 2 * MAX_HEART_COUNT_DELAY_MS / 1000 },
      handler: updateHeartCount
    }
  }
}
