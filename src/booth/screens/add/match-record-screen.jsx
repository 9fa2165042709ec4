// SCAFFOLD(providers)
export function MatchRecordScreen () {
  return null
}
