// Reports an error thrown while rendering, and offers the way back to the Cue.

import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { useServices } from '#booth/hooks/use-services.js'
import { PATHS } from '#booth/routes.js'
import { screenOpened } from '#booth/store/navigation.js'

import { ScreenScroll } from './screen.jsx'

function CrashNotice ({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <ScreenScroll>
      <EmptyState icon='disc-alert' title={t('device.crash.title')} text={t('device.crash.text')}>
        <Button label={t('device.crash.goBack')} variant='primary' onPress={resetErrorBoundary} />
      </EmptyState>
    </ScreenScroll>
  )
}

export function AppErrorBoundary ({ children }) {
  const dispatch = useDispatch()
  const { crashReporter } = useServices().adapters
  return (
    <ErrorBoundary
      FallbackComponent={CrashNotice}
      onError={(error) => crashReporter.captureError(error)}
      onReset={() => dispatch(screenOpened({ location: { pathname: PATHS.cue } }))}
    >
      {children}
    </ErrorBoundary>
  )
}
