import type { Contact } from '@/device/address-book'

export function createSampleContact(
  familyName: string,
  givenName: string,
  numbers: string[],
): Contact {
  return {
    familyName,
    givenName,
    middleName: '',
    prefix: '',
    suffix: '',
    company: '',
    department: '',
    jobTitle: '',
    phones: numbers.map((value, index) => ({ label: index === 0 ? 'mobile' : 'work', value })),
    emails: [],
    urls: [],
    addresses: [],
  }
}
