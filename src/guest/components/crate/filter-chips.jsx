import { memo } from 'react'
import { useSelector } from 'react-redux'

import { useTranslator } from '#guest/hooks/use-translator.js'
import { selectFacets } from '#guest/store/catalog.js'

import styles from './filter-chips.module.css'

// The decades follow the most common genres, so that a crate with many genres does not push them out of reach.
const LEADING_GENRE_COUNT = 4

function Chip ({ label, isSelected, onClick }) {
  return <button type='button' aria-pressed={isSelected} className={styles.chip} onClick={onClick}><span>{label}</span></button>
}

/** onChange receives the filters that changed. Tapping a selected chip clears its filter. */
export const FilterChips = memo(function FilterChips ({ genre, decade, onChange }) {
  const t = useTranslator()
  const { genres, decades } = useSelector(selectFacets)
  const genreChips = genres.map((value) => (
    <Chip key={value} label={value} isSelected={value === genre} onClick={() => onChange({ genre: value === genre ? null : value })} />
  ))
  return (
    <div role='group' aria-label={t('crate.filters')} className={styles.chips}>
      <Chip label={t('crate.all')} isSelected={!genre && !decade} onClick={() => onChange({ genre: null, decade: null })} />
      {genreChips.slice(0, LEADING_GENRE_COUNT)}
      {decades.map((value) => (
        <Chip key={value} label={t('crate.decade', { decade: value })} isSelected={value === decade} onClick={() => onChange({ decade: value === decade ? null : value })} />
      ))}
      {genreChips.slice(LEADING_GENRE_COUNT)}
    </div>
  )
})
