import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { generatePath, useNavigate } from 'react-router-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { Icon } from '#booth/components/common/icon.jsx'
import { getDividedRowStyle } from '#booth/components/common/row-styles.js'
import { Touchable } from '#booth/components/common/touchable.jsx'
import { PATHS } from '#booth/routes.js'
import { selectReadOnlySetIds, selectRecords, selectSetRecords } from '#booth/store/crate.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { formatDetails } from '#shared/text/format.js'
import { SPACE } from '#shared/theme/tokens.js'

import { OpenTonightButton } from './open-tonight-button.jsx'

const COVER_SIZE = 44
const COVER_COUNT = 4
const GRID_SIZE = COVER_SIZE * 2
const BUTTON_CLEARANCE = 44

/** A set with its first covers and its "Open tonight" button. A null set is the whole crate. */
export function SetRow ({ set }) {
  const styles = useStyles()
  const { t } = useTranslation()
  const navigate = useNavigate()
  const records = useSelector((state) => set ? selectSetRecords(state, set) : selectRecords(state))
  const isReadOnly = useSelector(selectReadOnlySetIds).has(set?.id)

  // The button is a sibling drawn over the row, since a screen reader cannot reach a control inside another.
  return (
    <View>
      <Touchable style={styles.row} onPress={() => navigate(set ? generatePath(PATHS.set, { setId: set.id }) : PATHS.filteredRecords)}>
        <View style={styles.covers}>
          {records.slice(0, COVER_COUNT).map((record) => <Cover key={record.id} record={record} size={COVER_SIZE} />)}
        </View>
        <View style={styles.texts}>
          <AppText variant='bodyStrong' numberOfLines={2}>{set?.name ?? t('crate.sets.wholeCrate')}</AppText>
          <AppText variant='secondary' color='textMuted'>
            {formatDetails([t('crate.recordCount', { count: records.length }), isReadOnly && t('crate.status.readOnly')])}
          </AppText>
        </View>
        <Icon name={isReadOnly ? 'lock-outline' : 'chevron-right'} size={20} color='textMuted' />
      </Touchable>
      <View style={styles.action}><OpenTonightButton set={set} size='small' /></View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { ...getDividedRowStyle(colors), flexDirection: 'row', gap: SPACE.md },
  covers: { flexDirection: 'row', flexWrap: 'wrap', width: GRID_SIZE, height: GRID_SIZE, backgroundColor: colors.divider },
  texts: { flex: 1, paddingBottom: BUTTON_CLEARANCE },
  action: { position: 'absolute', left: SPACE.lg + GRID_SIZE + SPACE.md, bottom: SPACE.sm, paddingVertical: SPACE.xs }
}))
