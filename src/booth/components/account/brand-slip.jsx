// The welcome artwork: Cueslip's name on a cue slip, in front of three record sleeves.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#booth/components/common/app-text.jsx'
import { CoverWithDisc } from '#booth/components/common/cover-with-disc.jsx'
import { Cover } from '#booth/components/common/cover.jsx'
import { CueSlip, SlipDivider } from '#booth/components/common/cue-slip.jsx'
import { useLayout } from '#booth/hooks/use-layout.js'
import { SPACE } from '#shared/theme/tokens.js'

// A generated sleeve derives its artwork from artist and title. These seeds give three that differ in motif and color.
const SLEEVE_SEEDS = ['75', '10', '143'].map((title) => ({ artist: 'Cueslip', title }))
const STEP_NAMES = ['print', 'cue', 'play']

export function BrandSlip () {
  const { t } = useTranslation()
  const { isCompact } = useLayout()
  const sleeveSize = isCompact ? 92 : 124
  return (
    <View>
      <View style={styles.sleeves}>
        <View style={styles.firstSleeve}><Cover record={SLEEVE_SEEDS[0]} size={sleeveSize} /></View>
        <View style={styles.secondSleeve}><Cover record={SLEEVE_SEEDS[1]} size={sleeveSize} /></View>
        <View style={styles.thirdSleeve}><CoverWithDisc record={SLEEVE_SEEDS[2]} size={sleeveSize} isSpinning /></View>
      </View>
      <CueSlip>
        <AppText variant='label' color='textMuted'>{t('account.welcome.eyebrow')}</AppText>
        <AppText variant='hero' role='heading' aria-label='Cueslip' allowFontScaling={false}>CUESLIP</AppText>
        <SlipDivider />
        {STEP_NAMES.map((stepName, stepIndex) => (
          <View key={stepName} style={styles.step}>
            <AppText aria-hidden variant='secondary' color='textMuted'>{`A${stepIndex + 1}`}</AppText>
            <AppText variant='secondary' style={styles.stepText}>{t(`account.welcome.steps.${stepName}`)}</AppText>
          </View>
        ))}
      </CueSlip>
    </View>
  )
}

const styles = StyleSheet.create({
  sleeves: { flexDirection: 'row', justifyContent: 'center', marginBottom: -SPACE.lg },
  firstSleeve: { transform: [{ translateY: SPACE.md }, { rotate: '-8deg' }] },
  secondSleeve: { marginHorizontal: -40, transform: [{ rotate: '-1deg' }] },
  thirdSleeve: { transform: [{ translateY: SPACE.lg }, { rotate: '7deg' }] },
  step: { flexDirection: 'row', gap: SPACE.md },
  stepText: { flex: 1 }
})
