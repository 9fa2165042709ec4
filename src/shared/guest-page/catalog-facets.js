// The genre and decade filters of the guest catalog.

const MAX_GENRE_COUNT = 24

function getDecade ({ year }) {
  return year ? year - year % 10 : null
}

/** Returns `{ genres, decades }`: the most common genres first, and the decades in ascending order. */
export function getCatalogFacets (records) {
  const countsByGenre = new Map()
  for (const { genre } of records) {
    if (genre) countsByGenre.set(genre, (countsByGenre.get(genre) ?? 0) + 1)
  }
  const genres = [...countsByGenre.keys()].sort((first, second) => countsByGenre.get(second) - countsByGenre.get(first))
  const decades = [...new Set(records.map(getDecade))].filter(Boolean).sort((first, second) => first - second)
  return { genres: genres.slice(0, MAX_GENRE_COUNT), decades }
}

/** A null genre or decade matches every record. */
export function filterByFacets ({ records, genre, decade }) {
  if (!genre && !decade) return records
  return records.filter((record) => (!genre || record.genre === genre) && (!decade || getDecade(record) === decade))
}
