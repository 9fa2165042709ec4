import { mdiAlbum, mdiMessageOutline, mdiTicketConfirmationOutline } from '@mdi/js'
import { useSelector } from 'react-redux'
import { NavLink, useMatch } from 'react-router-dom'

import { Icon } from '#guest/components/common/icon.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { PATHS } from '#guest/routes.js'
import { selectCrateView } from '#guest/store/crate-view.js'
import { selectUnreadMessageCount } from '#guest/store/guest.js'

import { createDeferredComponent } from './deferred.jsx'
import styles from './tab-bar.module.css'

const NowPlayingStrip = createDeferredComponent('NowPlayingStrip')

function Tab ({ to, icon, label, unreadCount = 0 }) {
  const t = useTranslator()
  return (
    <NavLink end to={to} className={styles.tab}>
      <Icon path={icon} />
      {label}
      {unreadCount > 0 && <span role='img' aria-label={t('tabs.unread', { count: unreadCount })} className={styles.unread}>{unreadCount}</span>}
    </NavLink>
  )
}

export function TabBar ({ hasNowPlayingStrip = false }) {
  const t = useTranslator()
  const isOnCrate = useMatch(PATHS.crate) !== null
  const crateView = useSelector(selectCrateView)
  const unreadCount = useSelector(selectUnreadMessageCount)
  return (
    <>
      {hasNowPlayingStrip && <NowPlayingStrip />}
      <nav aria-label={t('tabs.label')} className={styles.tabBar}>
        <Tab to={{ pathname: PATHS.crate, search: isOnCrate ? '' : crateView.search }} icon={mdiAlbum} label={t('tabs.crate')} />
        <Tab to={PATHS.status} icon={mdiTicketConfirmationOutline} label={t('tabs.status')} />
        <Tab to={PATHS.chat} icon={mdiMessageOutline} label={t('tabs.chat')} unreadCount={unreadCount} />
      </nav>
    </>
  )
}
