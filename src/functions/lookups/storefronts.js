// Chooses the Apple Music storefront. Each spells names in its own script, and a match needs the script of the query.

export const INTERNATIONAL_STOREFRONT = 'us'

const STOREFRONTS_BY_LANGUAGE = { en: INTERNATIONAL_STOREFRONT, ko: 'kr', ja: 'jp' }

export const STOREFRONTS = Object.values(STOREFRONTS_BY_LANGUAGE)

function getTextStorefront (text) {
  if (/\p{Script=Hangul}/u.test(text)) return 'kr'
  return /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u.test(text) ? 'jp' : INTERNATIONAL_STOREFRONT
}

/** GS1 gives the prefix 880 to South Korea, and 45 and 49 to Japan. */
export function getBarcodeStorefront (barcode) {
  if (barcode.startsWith('880')) return 'kr'
  return /^4[59]/.test(barcode) ? 'jp' : INTERNATIONAL_STOREFRONT
}

/**
 * Returns the storefronts to try in turn. Apple Music gets a second try in the booth's own storefront, which has
 * releases that are not sold abroad; the other providers ignore the storefront.
 */
export function getSearchStorefronts ({ provider, booth, text }) {
  const textStorefront = getTextStorefront(text)
  return provider === 'apple' ? [...new Set([textStorefront, STOREFRONTS_BY_LANGUAGE[booth.language]])] : [textStorefront]
}

/** Returns the first non-empty result of fetchResults({ text, storefront }). */
export async function searchStorefronts ({ provider, booth, text, fetchResults }) {
  for (const storefront of getSearchStorefronts({ provider, booth, text })) {
    const results = await fetchResults({ text, storefront })
    if (results.length > 0) return results
  }
  return []
}
