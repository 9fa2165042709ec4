// SCAFFOLD(phone)
export function createFakePrinterSocket () {
  return {}
}
