import { mdiCookieOffOutline } from '@mdi/js'
import { useLayoutEffect, useRef } from 'react'
import { useSelector } from 'react-redux'

import { Banner } from '#guest/components/common/banner.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectIsStorageBlocked } from '#guest/store/connection.js'

import styles from './page.module.css'
import { ReconnectingBanner } from './reconnecting-banner.jsx'

/**
 * The frame of a page. The window scrolls its content, and dock stays at the bottom edge. A null initialScrollY leaves
 * scroll and focus as they are, for a server-rendered page that the guest may already be using. isDockFirst puts
 * the dock first in the focus order, for content that is too long to tab through.
 */
export function Page ({ header, dock, isWide = false, isDockFirst = false, initialScrollY = 0, children }) {
  const t = useTranslator()
  const isStorageBlocked = useSelector(selectIsStorageBlocked)
  const pageRef = useRef(null)

  // The link that opened this page is gone, so focus and a screen reader's cursor restart at the top.
  useLayoutEffect(() => {
    if (initialScrollY === null) return
    window.scrollTo(0, initialScrollY)
    pageRef.current.focus({ preventScroll: true })
  }, [initialScrollY])

  const footer = (
    <footer className={styles.dock}>
      {isStorageBlocked && <Banner icon={mdiCookieOffOutline}>{t('banners.storageBlocked')}</Banner>}
      <ReconnectingBanner />
      {dock}
    </footer>
  )
  return (
    <div ref={pageRef} tabIndex={-1} className={styles.page} data-wide={isWide}>
      <header className={styles.header}>{header}</header>
      {isDockFirst && footer}
      <main className={styles.main}>{children}</main>
      {!isDockFirst && footer}
    </div>
  )
}
