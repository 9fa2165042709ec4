import { useState } from 'react'

import { getSleeve, SLEEVE_SIZE } from '#shared/theme/sleeve.js'

import styles from './cover.module.css'

const loadedUrls = new Set()

/**
 * The art of a record or a cue, as wide as its container unless size is given. It is the generated sleeve
 * when there is no cover or the cover fails, and that sleeve's background color while the cover loads.
 * Without canRequestImage, it shows only a cover that has loaded before.
 */
export function Cover ({ record, size, canRequestImage = true }) {
  const [failedUrl, setFailedUrl] = useState(null)
  const { coverUrl } = record
  const hasImage = Boolean(coverUrl) && coverUrl !== failedUrl
  const sleeve = getSleeve(record)
  return (
    <div className={styles.cover} style={{ width: size, backgroundColor: sleeve.backgroundColor }}>
      {hasImage && (canRequestImage || loadedUrls.has(coverUrl)) && (
        <img key={coverUrl} alt='' loading='lazy' decoding='async' src={coverUrl} onLoad={() => loadedUrls.add(coverUrl)} onError={() => setFailedUrl(coverUrl)} />
      )}
      {!hasImage && (
        <svg aria-hidden viewBox={`0 0 ${SLEEVE_SIZE} ${SLEEVE_SIZE}`}>
          {sleeve.shapes.map(({ path, color }, shapeIndex) => <path key={shapeIndex} d={path} fill={color} />)}
        </svg>
      )}
    </div>
  )
}

/** A cover with its disc drawn partly out of the sleeve. size is a CSS length. */
export function CoverWithDisc ({ record, size, isSpinning = false }) {
  return (
    <div className={styles.withDisc} style={{ '--cover-size': size }} data-spinning={isSpinning}>
      <Cover record={record} size={size} />
    </div>
  )
}
