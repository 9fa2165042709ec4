import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useRemainingRecordCount } from '#booth/hooks/use-imports.js'
import { useServices } from '#booth/hooks/use-services.js'
import { IMPORT_CALL_OPTIONS } from '#booth/hooks/use-start-import.js'
import { upgradeOpened } from '#booth/store/upgrade.js'

/** What an import left undone, each with the action that completes it. */
export function ImportBanners ({ importDocument }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { backend } = useServices()
  const isCrateFull = useRemainingRecordCount() === 0
  const { id: importId, status, itemCounts, setErrorCode } = importDocument
  const [resumeImport] = useAsyncAction(() => backend.callFunction('resumeImport', { importId }, IMPORT_CALL_OPTIONS))

  return (
    <>
      {status === 'failed' && <Banner tone='error' text={t('imports.banners.failed')} actionLabel={t('common.retry')} onAction={resumeImport} />}
      {status === 'cancelled' && (
        <Banner icon='stop-circle-outline' text={t('imports.banners.cancelled')} actionLabel={t('imports.banners.resume')} onAction={resumeImport} />
      )}
      {itemCounts.overLimit > 0 && (
        <Banner
          icon='lock-outline'
          text={t('imports.banners.overLimit', { count: itemCounts.overLimit })}
          actionLabel={t(isCrateFull ? 'common.seePro' : 'imports.banners.addRest')}
          onAction={isCrateFull ? () => dispatch(upgradeOpened('records')) : resumeImport}
        />
      )}
      {itemCounts.lookupFailed > 0 && (
        <Banner
          text={t('imports.banners.lookupFailed', { count: itemCounts.lookupFailed })}
          actionLabel={t('common.retry')}
          onAction={resumeImport}
        />
      )}
      {Boolean(setErrorCode) && <Banner text={t('imports.banners.noSet', { reason: t(`errors.${setErrorCode}`) })} />}
    </>
  )
}
