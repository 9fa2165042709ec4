// Statistics of a series of numbers.

export function getPercentiles (values, fractions) {
  const sortedValues = Float32Array.from(values).sort()
  return fractions.map((fraction) => sortedValues[Math.floor((values.length - 1) * fraction)])
}

export function getColumnMeans (rows) {
  return rows[0].map((_, column) => rows.reduce((sum, row) => sum + row[column], 0) / rows.length)
}

export function getMean (values) {
  return values.reduce((sum, value) => sum + value, 0) / (values.length || 1)
}

/** Returns the mean of the values within radius of each value. */
export function getMovingAverages (values, radius) {
  const sums = [0]
  values.forEach((value, index) => sums.push(sums[index] + value))
  return values.map((value, index) => {
    const [start, end] = [Math.max(index - radius, 0), Math.min(index + radius + 1, values.length)]
    return (sums[end] - sums[start]) / (end - start)
  })
}
