// SCAFFOLD(phone)
export function PrinterScreen () {
  return null
}
