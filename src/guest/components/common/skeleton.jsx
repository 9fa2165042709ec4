import { useTranslator } from '#guest/hooks/use-translator.js'

import styles from './skeleton.module.css'

/** shape is 'tile', 'row', 'slip' or 'message': the item that is loading. */
export function Skeleton ({ shape, itemCount }) {
  const t = useTranslator()
  return (
    <div role='progressbar' aria-label={t('common.loading')} className={styles.skeleton} data-shape={shape}>
      {Array.from({ length: itemCount }, (_, itemIndex) => <div key={itemIndex} />)}
    </div>
  )
}
