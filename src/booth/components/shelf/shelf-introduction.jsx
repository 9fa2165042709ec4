// What the shelf screen shows until there is a photo.

import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow } from '#booth/components/common/list-row.jsx'
import { PermissionBanner } from '#booth/components/common/permission-banner.jsx'
import { OfflineImportBanner } from '#booth/components/imports/offline-import-banner.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'

import { ShelfIllustration } from './shelf-illustration.jsx'

const TIP_ICONS = { distance: 'arrow-expand-horizontal', light: 'lightbulb-on-outline', angle: 'crop-free' }

export function ShelfIntroduction ({ isCameraRefused, onPick }) {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button variant='primary' size='large' icon='camera-outline' label={t('shelf.takePhoto')} onPress={() => onPick('camera')} />
      <Button icon='image-outline' label={t('shelf.choosePhoto')} onPress={() => onPick('library')} />
    </>
  )
  return (
    <Screen title={t('shelf.title')} footer={footer}>
      {isCameraRefused ? <PermissionBanner icon='camera-off-outline' text={t('shelf.cameraRefused')} /> : <OfflineImportBanner />}
      <ScreenScroll>
        <EmptyState illustration={<ShelfIllustration />} title={t('shelf.introduction.title')} text={t('shelf.introduction.text')} />
        <FramedSection title={t('shelf.tips.title')} hasRows>
          {Object.entries(TIP_ICONS).map(([name, icon]) => (
            <ListRow key={name} icon={icon} label={t(`shelf.tips.${name}.label`)} detail={t(`shelf.tips.${name}.detail`)} />
          ))}
        </FramedSection>
      </ScreenScroll>
    </Screen>
  )
}
