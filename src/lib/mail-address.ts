export const maxAddressLength = 254

const localPartPattern = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/
const domainPattern = /^((?!-)[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+$/u

export function isValidAddress(address: string): boolean {
  const [localPart = '', domain = '', ...rest] = address.split('@')
  return (
    rest.length === 0 &&
    address.length <= maxAddressLength &&
    localPartPattern.test(localPart) &&
    domainPattern.test(domain) &&
    !domain.includes('-.')
  )
}

export function getDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1)
}
