import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getTimeZone } from 'react-native-localize'
import { shallowEqual, useSelector } from 'react-redux'

import { Banner } from '#booth/components/common/banner.jsx'
import { FramedSection } from '#booth/components/common/framed-section.jsx'
import { CheckRow, ListRow } from '#booth/components/common/list-row.jsx'
import { SubmitFooter } from '#booth/components/common/submit-footer.jsx'
import { Screen, ScreenScroll } from '#booth/components/layout/screen.jsx'
import { useAsyncAction } from '#booth/hooks/use-async-action.js'
import { useDiscardGuard, useScreen } from '#booth/hooks/use-screen.js'
import { useServices } from '#booth/hooks/use-services.js'
import { selectBooth } from '#booth/store/account.js'
import { scheduleSchema } from '#shared/schemas/schedule.js'

const DEFAULT_HOURS = { start: '19:00', end: '02:00' }

function ScheduleFields ({ schedule, timeZones, onChange }) {
  const { t } = useTranslation()
  const { TimePicker } = useServices().adapters.timePicker
  const renderPicker = (name) => (
    <TimePicker label={t(`schedule.${name}`)} time={schedule[name]} onChange={(time) => onChange({ ...schedule, [name]: time })} />
  )
  return (
    <>
      <FramedSection title={t('schedule.hours')} hasRows>
        <ListRow label={t('schedule.start')} trailing={renderPicker('start')} />
        <ListRow label={t('schedule.end')} detail={schedule.end < schedule.start && t('schedule.nextDay')} trailing={renderPicker('end')} />
      </FramedSection>
      {schedule.start === schedule.end && <Banner tone='error' text={t('schedule.sameTimes')} />}
      <FramedSection title={t('schedule.timeZone')} hasRows>
        {timeZones.map((tz) => (
          <CheckRow
            key={tz}
            role='radio'
            label={tz.replace(/_/g, ' ')}
            detail={tz === getTimeZone() && t('schedule.deviceZone')}
            isChecked={tz === schedule.tz}
            onPress={() => onChange({ ...schedule, tz })}
          />
        ))}
      </FramedSection>
    </>
  )
}

export function ScheduleScreen () {
  const { t } = useTranslation()
  const { closeScreen } = useScreen()
  const { backend } = useServices()
  const booth = useSelector(selectBooth)
  const [isDaily, setIsDaily] = useState(Boolean(booth.schedule))
  const [dailySchedule, setDailySchedule] = useState(booth.schedule ?? { ...DEFAULT_HOURS, tz: booth.timeZone })
  const schedule = isDaily ? dailySchedule : null
  const isValid = scheduleSchema.nullable().safeParse(schedule).success
  useDiscardGuard(!shallowEqual(schedule, booth.schedule))

  const [saveSchedule, { isPending, error }] = useAsyncAction(async () => {
    await backend.callFunction('setSchedule', { schedule })
    closeScreen()
  }, { hasInlineError: true })

  const footer = <SubmitFooter label={t('common.save')} error={error} isPending={isPending} isDisabled={!isValid} onPress={saveSchedule} />
  return (
    <Screen title={t('schedule.title')} footer={footer}>
      <ScreenScroll>
        <FramedSection title={t('cue.window.label')} hasRows>
          <CheckRow
            role='radio'
            label={t('schedule.manual.label')}
            detail={t('schedule.manual.detail')}
            isChecked={!isDaily}
            onPress={() => setIsDaily(false)}
          />
          <CheckRow
            role='radio'
            label={t('schedule.daily.label')}
            detail={t('schedule.daily.detail')}
            isChecked={isDaily}
            onPress={() => setIsDaily(true)}
          />
        </FramedSection>
        {isDaily && <ScheduleFields schedule={dailySchedule} timeZones={[...new Set([booth.timeZone, getTimeZone()])]} onChange={setDailySchedule} />}
      </ScreenScroll>
    </Screen>
  )
}
