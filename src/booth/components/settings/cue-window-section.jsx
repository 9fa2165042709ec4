// The owner's settings for when and how much guests can cue.

import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { ListRow, SwitchRow } from '#booth/components/common/list-row.jsx'
import { PATHS } from '#booth/routes.js'

import { CapRow } from './cap-row.jsx'

export function CueWindowSection ({ booth, onUpdate }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const scheduleText = booth.schedule ? `${booth.schedule.start} – ${booth.schedule.end}` : t('schedule.manual.label')
  return (
    <FramedSection title={t('cue.window.label')} hasRows>
      <ListRow label={t('schedule.title')} value={scheduleText} onPress={() => navigate(PATHS.schedule)} />
      <CapRow capPerGuest={booth.capPerGuest} onChange={(capPerGuest) => onUpdate({ capPerGuest })} />
      <SwitchRow
        label={t('settings.noRepeats')}
        detail={t('settings.noRepeatsDetail')}
        isOn={booth.isNoRepeatsEnabled}
        onChange={(isNoRepeatsEnabled) => onUpdate({ isNoRepeatsEnabled })}
      />
    </FramedSection>
  )
}
