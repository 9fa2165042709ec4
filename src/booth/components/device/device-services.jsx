// SCAFFOLD(phone)
export function DeviceServices () {
  return null
}
