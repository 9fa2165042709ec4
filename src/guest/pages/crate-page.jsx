import { mdiAlbum } from '@mdi/js'
import { useSelector } from 'react-redux'
import { Link } from 'react-router-dom'

import { Button } from '#guest/components/common/button.jsx'
import { ClosedBanner } from '#guest/components/common/closed-banner.jsx'
import { EmptyState } from '#guest/components/common/empty-state.jsx'
import { CrateBrowser } from '#guest/components/crate/crate-browser.jsx'
import { useSavedScrollY } from '#guest/components/crate/use-crate-view.js'
import { BoothHeader } from '#guest/components/layout/booth-header.jsx'
import { Page } from '#guest/components/layout/page.jsx'
import { TabBar } from '#guest/components/layout/tab-bar.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { PATHS } from '#guest/routes.js'
import { selectRecordCount } from '#guest/store/catalog.js'

import styles from './crate-page.module.css'

export function CratePage () {
  const t = useTranslator()
  const isEmpty = useSelector(selectRecordCount) === 0
  const savedScrollY = useSavedScrollY()

  return (
    <Page isWide isDockFirst header={<BoothHeader />} dock={<TabBar hasNowPlayingStrip />} initialScrollY={savedScrollY}>
      <div className={styles.banner}><ClosedBanner /></div>
      {isEmpty && (
        <EmptyState icon={mdiAlbum} title={t('crate.emptyTitle')} text={t('crate.emptyText')}>
          <Button as={Link} to={PATHS.chat}>{t('crate.askBooth')}</Button>
        </EmptyState>
      )}
      {!isEmpty && <CrateBrowser />}
    </Page>
  )
}
