// Shows what a ticket says, as a slip with a torn edge.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { AppText } from '#booth/components/common/app-text.jsx'
import { CueSlip } from '#booth/components/common/cue-slip.jsx'
import { useNowMs } from '#booth/hooks/use-now-ms.js'
import { getTicketSections } from '#booth/printer/ticket-sections.js'
import { selectBooth } from '#booth/store/account.js'
import { createStylesHook } from '#booth/theme/theme.js'
import { SPACE } from '#shared/theme/tokens.js'

const SLIP_WIDTH = 264
const CLOCK_INTERVAL_MS = 60_000
const SAMPLE_TRACK = { title: 'Kind of Blue', artist: 'Miles Davis', trackPosition: 'A3', trackTitle: 'Blue in Green' }

export function SampleTicket () {
  const styles = useStyles()
  const { t } = useTranslation()
  const booth = useSelector(selectBooth)
  const cue = { ...SAMPLE_TRACK, nickname: t('device.sample.nickname'), note: t('device.sample.note'), createdAt: useNowMs(CLOCK_INTERVAL_MS) }
  const sections = getTicketSections({ t, boothName: booth.name, cue, shelfLocation: 'B-3' })

  return (
    <View accessible role='img' aria-label={t('device.printer.sampleTitle')} style={styles.sample}>
      <AppText variant='label' color='textMuted' isCentered style={styles.caption}>{t('device.printer.sampleTitle')}</AppText>
      <CueSlip>
        {sections.map((lines, sectionIndex) => (
          <View key={sectionIndex} style={sectionIndex > 0 && styles.ruledSection}>
            {lines.map((line, lineIndex) => <AppText key={lineIndex} variant={line.isLarge ? 'headline' : 'secondary'}>{line.text}</AppText>)}
          </View>
        ))}
      </CueSlip>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  sample: { alignSelf: 'center', width: SLIP_WIDTH, marginVertical: SPACE.sm },
  caption: { marginBottom: SPACE.sm },
  ruledSection: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.slipOutline }
}))
