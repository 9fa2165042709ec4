// Each platform's own time picker: a dialog on Android, a compact control on iOS. A time is "HH:mm".

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'

import { Button } from '#booth/components/common/button.jsx'

// Both pickers run in UTC, where no time of day is skipped by a DST change.
const parseTime = (time) => new Date(`2000-01-01T${time}:00Z`)
const formatTime = (date) => date.toISOString().slice(11, 16)

function TimePicker ({ label, time, onChange }) {
  const pickerProps = { mode: 'time', timeZoneName: 'UTC', value: parseTime(time), onValueChange: (event, date) => onChange(formatTime(date)) }
  if (Platform.OS === 'ios') return <DateTimePicker accessibilityLabel={label} display='compact' {...pickerProps} />
  return <Button label={time} aria-label={`${label} ${time}`} onPress={() => DateTimePickerAndroid.open({ is24Hour: true, ...pickerProps })} />
}

export const timePicker = { TimePicker }
