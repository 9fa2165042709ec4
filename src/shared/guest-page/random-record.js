/** Returns a record outside the Set avoidedRecordIds if there is one, else any, else undefined. randomFraction is in [0, 1). */
export function pickRandomRecord ({ records, avoidedRecordIds, randomFraction }) {
  const preferredRecords = records.filter((record) => !avoidedRecordIds.has(record.id))
  const candidates = preferredRecords.length > 0 ? preferredRecords : records
  return candidates[Math.floor(randomFraction * candidates.length)]
}
