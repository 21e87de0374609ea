export const COUNTRY_PREFIX = '+86'

const NUMBER_PATTERN = /^(?:\+86|0086|86)?(1\d{10})$/
// Pasted contacts carry invisible direction marks, which are in the category Cf.
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}\u2212().]/gu

/** Converts full-width characters, and removes the separators that people put between digits. */
function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '')
}

/** Returns the E.164 form of a mobile number as people type or paste it, or null. */
export function parsePhoneNumber(text: string): string | null {
  const nationalNumber = NUMBER_PATTERN.exec(removeSeparators(text))?.[1]
  return nationalNumber ? COUNTRY_PREFIX + nationalNumber : null
}

function getNationalNumber(phone: string): string {
  return phone.slice(COUNTRY_PREFIX.length)
}

/** Formats an E.164 number as `138 0013 8000`. */
export function formatPhoneNumber(phone: string): string {
  return getNationalNumber(phone).replace(/^(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3')
}

/** Returns the mail address of an E.164 number. */
export function formatHomeAddress(phone: string, homeDomain: string): string {
  return `${getNationalNumber(phone)}@${homeDomain}`
}
