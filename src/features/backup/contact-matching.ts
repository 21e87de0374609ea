import type { Contact } from '@/device/address-book'
import { parsePhoneNumber } from '@/lib/phone-number'

import { getFullName } from './vcard'

interface Identity {
  name: string
  /** The normalised phone numbers and mail addresses, sorted. */
  addresses: string[]
}

function getIdentity(contact: Contact): Identity {
  const numbers = contact.phones.map(
    ({ value }) => parsePhoneNumber(value) ?? value.normalize('NFKC').replace(/\D/g, ''),
  )
  const emails = contact.emails.map(({ value }) => value.trim().toLowerCase())
  return {
    name: getFullName(contact).normalize('NFKC').replace(/\s/g, '').toLowerCase(),
    addresses: [...new Set([...numbers, ...emails])].filter(Boolean).sort(),
  }
}

/**
 * Returns the contacts of a snapshot that the phone lacks. The phone has a contact when one of its
 * own has the same name and shares a number or mail address (or the snapshot's has none), or has
 * exactly the same numbers and addresses under a name that the snapshot does not know: a rename.
 */
export function listMissingContacts(snapshot: Contact[], phoneContacts: Contact[]): Contact[] {
  const candidates = snapshot.map((contact) => ({ contact, ...getIdentity(contact) }))
  const snapshotNames = new Set(candidates.map(({ name }) => name))
  const phoneKeys = new Set(
    phoneContacts
      .map(getIdentity)
      .flatMap(({ name, addresses }) => [
        name,
        ...addresses.map((address) => `${name} ${address}`),
        ...(snapshotNames.has(name) ? [] : [`renamed: ${addresses.join()}`]),
      ]),
  )
  const missingContacts = candidates.filter(({ name, addresses }) =>
    addresses.length === 0
      ? !phoneKeys.has(name)
      : !phoneKeys.has(`renamed: ${addresses.join()}`) &&
        !addresses.some((address) => phoneKeys.has(`${name} ${address}`)),
  )
  // A snapshot holds a contact twice when two accounts on the phone did.
  return [
    ...new Map(missingContacts.map(({ contact }) => [JSON.stringify(contact), contact])).values(),
  ]
}
