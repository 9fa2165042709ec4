import styles from './button.module.css'
import { Icon } from './icon.jsx'

/** variant is 'accent', for a page's one main action, 'solid' or 'outline'. `as` renders a link with the same look. */
export function Button ({ as: Element = 'button', variant = 'outline', children, ...elementProps }) {
  return (
    <Element type={Element === 'button' ? 'button' : undefined} className={styles.button} data-variant={variant} {...elementProps}>
      <span className={styles.label}>{children}</span>
    </Element>
  )
}

export function IconButton ({ icon, label, ...buttonProps }) {
  return <button type='button' aria-label={label} className={styles.iconButton} {...buttonProps}><Icon path={icon} /></button>
}
