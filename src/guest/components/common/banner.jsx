import styles from './banner.module.css'
import { Icon } from './icon.jsx'

/** tone is 'warning' or 'error'. Screen readers announce an error at once. */
export function Banner ({ tone = 'warning', icon, children }) {
  return (
    <p role={tone === 'error' ? 'alert' : undefined} className={styles.banner} data-tone={tone}>
      {icon && <Icon path={icon} size={18} />}
      {children}
    </p>
  )
}
