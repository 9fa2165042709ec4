import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#booth/components/common/button.jsx'
import { ConfirmSheet } from '#booth/components/common/confirm-sheet.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useScreen } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { IMPORT_CALL_OPTIONS } from '#booth/hooks/use-start-import.js'
import { PATHS } from '#booth/routes.js'

/** Asks, then calls functionName, which is also the key of its texts. */
function ConfirmedCallButton ({ functionName, importId, onSuccess }) {
  const { t } = useTranslation()
  const { backend } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const [callFunction, { isPending }] = useAsyncAction(() => backend.callFunction(functionName, { importId }, IMPORT_CALL_OPTIONS).then(onSuccess))
  const label = t(`imports.${functionName}.label`)
  return (
    <>
      <Button label={label} variant='text' isPending={isPending} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t(`imports.${functionName}.title`)}
        text={t(`imports.${functionName}.text`)}
        confirmLabel={label}
        cancelLabel={t(`imports.${functionName}.cancel`)}
        onConfirm={callFunction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}

export function ImportActions ({ importId, isRunning }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { goBack } = useScreen()
  return (
    <View>
      <Button label={t('imports.backToCrate')} variant={isRunning ? 'outline' : 'primary'} onPress={() => navigate(PATHS.crate)} />
      {isRunning && <ConfirmedCallButton functionName='cancelImport' importId={importId} />}
      {!isRunning && <ConfirmedCallButton functionName='deleteImport' importId={importId} onSuccess={goBack} />}
    </View>
  )
}
