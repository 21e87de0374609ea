export const MAX_ADDRESS_LENGTH = 254

const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/
const DOMAIN_PATTERN = /^((?!-)[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+$/u

export function isValidAddress(address: string): boolean {
  const [localPart = '', domain = '', ...rest] = address.split('@')
  return (
    rest.length === 0 &&
    address.length <= MAX_ADDRESS_LENGTH &&
    LOCAL_PART_PATTERN.test(localPart) &&
    DOMAIN_PATTERN.test(domain) &&
    !domain.includes('-.')
  )
}

export function getDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1)
}
