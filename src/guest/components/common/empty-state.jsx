import textStyles from '#guest/styles/text.module.css'

import styles from './empty-state.module.css'
import { Icon } from './icon.jsx'

/** children is the one button that leads on. */
export function EmptyState ({ icon, title, text, headingLevel = 2, children }) {
  const Heading = `h${headingLevel}`
  return (
    <div className={styles.emptyState}>
      <span className={styles.icon}><Icon path={icon} size={32} /></span>
      <Heading className={textStyles.title}>{title}</Heading>
      <p className={textStyles.muted}>{text}</p>
      {children}
    </div>
  )
}
