import { useSelector } from 'react-redux'

import { BadgeMedal } from '#guest/components/common/badge-medal.jsx'
import { FramedSection } from '#guest/components/common/framed-section.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectProfile } from '#guest/store/guest.js'
import { BADGE_NAMES } from '#shared/badges/badges.js'

import styles from './badge-list.module.css'

/** The three badges, and how to earn those that the guest lacks. */
export function BadgeList () {
  const t = useTranslator()
  const earnedBadgeNames = useSelector(selectProfile)?.badges ?? []
  const lockedBadgeNames = BADGE_NAMES.filter((badgeName) => !earnedBadgeNames.includes(badgeName))
  return (
    <FramedSection title={t('badges.title')}>
      <ul className={styles.badges}>
        {BADGE_NAMES.map((badgeName) => {
          const isEarned = earnedBadgeNames.includes(badgeName)
          return (
            <li key={badgeName} className={styles.badge} data-earned={isEarned}>
              <BadgeMedal badgeName={badgeName} state={isEarned ? 'earned' : 'locked'} />
              {t(`badges.${badgeName}.name`)}
              <span className='visually-hidden'>{t(isEarned ? 'badges.earned' : 'badges.notEarned')}</span>
            </li>
          )
        })}
      </ul>
      {lockedBadgeNames.map((badgeName) => (
        <p key={badgeName} className={styles.goal}><strong>{t(`badges.${badgeName}.name`)}</strong> {t(`badges.${badgeName}.goal`)}</p>
      ))}
    </FramedSection>
  )
}
