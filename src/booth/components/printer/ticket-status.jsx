// What the Cue screen shows about tickets. A printed ticket shows nothing.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Banner } from '#booth/components/common/banner.jsx'
import { Button } from '#booth/components/common/button.jsx'
import { IconButton } from '#booth/components/common/icon-button.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { selectTicketStatuses, ticketsQueued, ticketsSkipped } from '#booth/store/printer.js'
import { selectCanPrint, selectUnprintedCueIds } from '#booth/store/tickets.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

export function TicketStatus ({ cueId }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector((state) => selectCanPrint(state) ? selectTicketStatuses(state)[cueId] : null)
  if (!['queued', 'printing', 'unprinted'].includes(status)) return null

  const isUnprinted = status === 'unprinted'
  const color = isUnprinted ? 'warning' : 'textMuted'
  return (
    <View style={styles.status}>
      <Icon name={isUnprinted ? 'printer-pos-alert-outline' : 'printer-pos-outline'} size={18} color={color} />
      <AppText variant='secondary' color={color} style={styles.fill}>{t(isUnprinted ? 'device.ticket.unprinted' : 'device.ticket.printing')}</AppText>
      {isUnprinted && <Button label={t('device.ticket.reprint')} size='small' onPress={() => dispatch(ticketsQueued([cueId]))} />}
    </View>
  )
}

export function MissedTicketsBanner () {
  const styles = useStyles()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const cueIds = useSelector(selectUnprintedCueIds, shallowEqual)
  if (cueIds.length === 0) return null

  return (
    <View style={styles.banner}>
      <View style={styles.fill}>
        <Banner
          icon='printer-pos-alert-outline'
          text={t('device.ticket.unprintedCount', { count: cueIds.length })}
          actionLabel={t('device.ticket.printAll')}
          onAction={() => dispatch(ticketsQueued(cueIds))}
        />
      </View>
      <IconButton
        icon='close'
        color='warning'
        label={t('device.ticket.skipAll')}
        style={styles.skipButton}
        onPress={() => dispatch(ticketsSkipped(cueIds))}
      />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  banner: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.warningBackground },
  skipButton: { marginLeft: -SPACE.md, marginRight: SPACE.xs }
}))
