import textStyles from '#guest/styles/text.module.css'

import styles from './framed-section.module.css'

/** A 1 px frame with its title set into the top edge. */
export function FramedSection ({ title, children }) {
  return (
    <section aria-label={title} className={styles.section}>
      <h2 className={`${textStyles.label} ${styles.title}`}>{title}</h2>
      {children}
    </section>
  )
}
