import { renderSVG } from 'uqr'

import { SCHEME_COLORS } from '#shared/theme/tokens.js'

export function QrCode ({ url, label, className }) {
  const { paper, onPaper } = SCHEME_COLORS.light
  const svg = renderSVG(url, { ecc: 'M', border: 3, whiteColor: paper, blackColor: onPaper })
  return <img src={`data:image/svg+xml,${encodeURIComponent(svg)}`} alt={label} className={className} />
}
