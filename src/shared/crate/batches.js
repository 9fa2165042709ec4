/** Splits values into consecutive arrays of at most batchSize. */
export function getBatches ({ values, batchSize }) {
  const batchCount = Math.ceil(values.length / batchSize)
  return Array.from({ length: batchCount }, (_, batchIndex) => values.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize))
}
