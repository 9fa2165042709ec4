import { mdiAlertCircleOutline, mdiClose, mdiMessageOutline } from '@mdi/js'
import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { Link, useMatch } from 'react-router-dom'

import { BadgeMedal } from '#guest/components/common/badge-medal.jsx'
import { IconButton } from '#guest/components/common/button.jsx'
import { Cover, CoverWithDisc } from '#guest/components/common/cover.jsx'
import { Icon } from '#guest/components/common/icon.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { getErrorText } from '#guest/i18n/translate.js'
import { PATHS } from '#guest/routes.js'
import { alertDismissed } from '#guest/store/alerts.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatDetails } from '#shared/text/format.js'

import styles from './alert-card.module.css'

const ALERT_DURATION_MS = 8000

/** By kind of alert, a function that returns `{ art, title, text, path }`. */
const CONTENT_GETTERS = {
  playing: ({ cue }, t) => ({
    art: <CoverWithDisc isSpinning record={cue} size='88px' />, title: t('alerts.playing'), text: getCueTitle(cue), path: PATHS.status
  }),
  passed: ({ cue }, t) => ({
    art: <Cover record={cue} size={44} />, title: t(`status.passReasons.${cue.passReason}`), text: cue.reply ?? cue.title, path: PATHS.status
  }),
  reply: ({ cue }, t) => ({ art: <Cover record={cue} size={44} />, title: t('alerts.message'), text: cue.reply, path: PATHS.status }),
  message: ({ text }, t) => ({ art: <Icon path={mdiMessageOutline} />, title: t('alerts.message'), text, path: PATHS.chat }),
  badges: ({ badgeNames }, t) => ({
    art: badgeNames.map((badgeName) => <BadgeMedal key={badgeName} badgeName={badgeName} state='new' />),
    title: formatDetails(badgeNames.map((badgeName) => t(`badges.${badgeName}.name`))),
    text: [t('badges.earned'), ...badgeNames.map((badgeName) => t(`badges.${badgeName}.praise`))].join(' '),
    path: PATHS.status
  }),
  error: (details, t) => ({ art: <Icon path={mdiAlertCircleOutline} />, title: getErrorText({ t, details }) })
}

export function AlertCard ({ alert }) {
  const t = useTranslator()
  const dispatch = useDispatch()
  const isRedundant = useMatch(PATHS.chat) !== null && alert.kind === 'message'

  useEffect(() => {
    const timer = setTimeout(() => dispatch(alertDismissed(alert.id)), isRedundant ? 0 : ALERT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [dispatch, alert.id, isRedundant])

  if (isRedundant) return null
  const handleDismiss = () => dispatch(alertDismissed(alert.id))
  const { art, title, text, path } = CONTENT_GETTERS[alert.kind](alert, t)
  const Body = path ? Link : 'div'
  return (
    <div role='alert' className={styles.card} data-kind={alert.kind}>
      <Body to={path} className={styles.body} onClick={handleDismiss}>
        <div className={styles.art}>{art}</div>
        <div>
          <p className={styles.title}>{title}</p>
          <p className={styles.text}>{text}</p>
        </div>
      </Body>
      <IconButton icon={mdiClose} label={t('common.close')} onClick={handleDismiss} />
    </div>
  )
}
