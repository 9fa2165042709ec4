import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { StatusDot } from '#booth/components/common/live-panel.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectIsOnline } from '#booth/store/connection.js'
import { selectOpenSetId } from '#booth/store/crate.js'
import { selectPendingEdits } from '#booth/store/edit-queue.js'
import { SPACE } from '#shared/theme/tokens.js'

/** Opens set to guests, or the whole crate when set is null. Once that is open, it says so instead. */
export function OpenTonightButton ({ set, ...buttonProps }) {
  const { t } = useTranslation()
  const { backend, adapters } = useServices()
  const setId = set?.id ?? null
  const isOpen = useSelector(selectOpenSetId) === setId
  const isOnline = useSelector(selectIsOnline)
  const hasUnsentEdit = useSelector((state) => selectPendingEdits(state).some((edit) => edit.input.setId === setId))

  const [openSet, { isPending }] = useAsyncAction(async () => {
    await backend.callFunction('openSet', { setId })
    adapters.haptics.playHaptic('success')
  })

  if (isOpen) {
    return (
      <View role='status' style={styles.status}>
        <StatusDot color='success' />
        <AppText variant='button' color='success' isAccessory style={styles.statusText}>{t('crate.sets.isOpen')}</AppText>
      </View>
    )
  }
  return (
    <Button
      label={t('crate.sets.open')}
      aria-label={t('crate.sets.openNamed', { name: set?.name ?? t('crate.sets.wholeCrate') })}
      isPending={isPending}
      isDisabled={!isOnline || hasUnsentEdit || set?.recordIds.length === 0}
      onPress={openSet}
      {...buttonProps}
    />
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, minHeight: 36 },
  statusText: { flexShrink: 1 }
})
