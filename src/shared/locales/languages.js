/** Each language's name in that language. */
export const LANGUAGE_NAMES = Object.freeze({ en: 'English', ko: '한국어', ja: '日本語' })

export const LANGUAGES = Object.keys(LANGUAGE_NAMES)

/** Returns the first supported language among BCP 47 languageTags, or fallbackLanguage. */
export function getPreferredLanguage ({ languageTags, fallbackLanguage = 'en' }) {
  const languages = languageTags.map((languageTag) => languageTag.split('-')[0].toLowerCase())
  return languages.find((language) => LANGUAGES.includes(language)) ?? fallbackLanguage
}
