import { mdiClose, mdiDice5Outline, mdiMagnify } from '@mdi/js'
import { useEffectEvent, useLayoutEffect, useRef } from 'react'
import { useSelector } from 'react-redux'

import { IconButton } from '#guest/components/common/button.jsx'
import { Icon } from '#guest/components/common/icon.jsx'
import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectRecordCount } from '#guest/store/catalog.js'

import styles from './search-bar.module.css'

export function SearchBar ({ query, onChangeQuery, onPickRandom }) {
  const t = useTranslator()
  const recordCount = useSelector(selectRecordCount)
  const inputRef = useRef(null)

  // The server-rendered field takes text before React hydrates it.
  const adoptTypedText = useEffectEvent(() => inputRef.current.value !== query && onChangeQuery(inputRef.current.value))
  useLayoutEffect(() => { adoptTypedText() }, [])

  // Results are live, so the keyboard's Search key only closes the keyboard that covers them.
  function handleSubmit (event) {
    event.preventDefault()
    inputRef.current.blur()
  }

  function handleClear () {
    onChangeQuery('')
    inputRef.current.focus()
  }

  return (
    <form role='search' className={styles.searchBar} onSubmit={handleSubmit}>
      <div className={styles.box}>
        <Icon path={mdiMagnify} />
        <div className={styles.field}>
          <input
            ref={inputRef}
            type='search'
            name='query'
            aria-label={t('crate.searchLabel')}
            placeholder={recordCount ? t('crate.searchCount', { count: recordCount }) : t('crate.search')}
            autoCapitalize='off'
            autoComplete='off'
            autoCorrect='off'
            enterKeyHint='search'
            value={query}
            onChange={(event) => onChangeQuery(event.target.value)}
          />
        </div>
        {query
          ? <IconButton icon={mdiClose} label={t('crate.clearSearch')} onClick={handleClear} />
          : <IconButton icon={mdiDice5Outline} label={t('crate.random')} onClick={onPickRandom} />}
      </div>
    </form>
  )
}
