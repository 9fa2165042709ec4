import { useTranslation } from 'react-i18next'

import { Button } from '#booth/components/common/button.jsx'
import { EmptyState } from '#booth/components/common/empty-state.jsx'
import { Screen } from '#booth/components/layout/screen.jsx'
import { useScreen } from '#booth/hooks/use-screen.js'

import { CratePlaceholder } from './crate-placeholder.jsx'

/** Replaces the screen of a record or set that is not in the crate. kind is 'record' or 'set'. */
export function MissingScreen ({ kind }) {
  const { t } = useTranslation()
  const { goBack } = useScreen()
  return (
    <Screen title={t(`crate.${kind}.title`)}>
      <CratePlaceholder>
        <EmptyState icon='album' title={t(`crate.${kind}.missing`)} text={t('crate.missingText')}>
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </CratePlaceholder>
    </Screen>
  )
}
