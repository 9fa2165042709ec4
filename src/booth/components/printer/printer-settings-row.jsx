// SCAFFOLD(phone)
export function PrinterSettingsRow () {
  return null
}
