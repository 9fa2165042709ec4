import { mdiDiamondStone, mdiHeartMultipleOutline, mdiRecordPlayer } from '@mdi/js'

import styles from './badge-medal.module.css'
import { Icon } from './icon.jsx'

const BADGE_ICONS = { firstSpin: mdiRecordPlayer, deepCut: mdiDiamondStone, crowdPleaser: mdiHeartMultipleOutline }

/** state is 'locked', 'earned', or 'new' for the moment of earning it. */
export function BadgeMedal ({ badgeName, state }) {
  return <span className={styles.medal} data-state={state}><Icon path={BADGE_ICONS[badgeName]} size={state === 'new' ? 36 : 28} /></span>
}
