import { TextField } from '#booth/components/common/text-field.jsx'

function TimePicker ({ label, time, onChange }) {
  return <TextField label={label} isLabelHidden value={time} style={{ width: 80 }} onChangeText={onChange} />
}

export function createFakeTimePicker () {
  return { TimePicker }
}
