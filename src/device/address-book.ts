import type { AccessControl } from './access'

export interface LabeledValue {
  label: string
  value: string
}

export interface PostalAddress {
  label: string
  street: string
  city: string
  region: string
  postcode: string
  country: string
}

/** A missing text is empty. */
export interface Contact {
  familyName: string
  givenName: string
  middleName: string
  prefix: string
  suffix: string
  company: string
  department: string
  jobTitle: string
  birthday?: { year?: number; month: number; day: number }
  phones: LabeledValue[]
  emails: LabeledValue[]
  urls: LabeledValue[]
  addresses: PostalAddress[]
}

export interface AddressBook extends AccessControl {
  listContacts: () => Promise<Contact[]>
  addContact: (contact: Contact) => Promise<void>
}
