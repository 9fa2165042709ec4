// SCAFFOLD(phone)
export function TicketStatus () {
  return null
}

export function MissedTicketsBanner () {
  return null
}
