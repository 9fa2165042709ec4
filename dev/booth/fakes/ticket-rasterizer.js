// SCAFFOLD(phone)
export function createFakeTicketRasterizer () {
  return {}
}
