/** path comes from @mdi/js. */
export function Icon ({ path, size = 24 }) {
  return (
    <svg aria-hidden width={size} height={size} viewBox='0 0 24 24' fill='currentColor' style={{ flex: 'none' }}>
      <path d={path} />
    </svg>
  )
}
