import {
  ContactField,
  type CreateContactRecord,
  getPermissionsAsync,
  Contact as NativeContact,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts'
import { Platform } from 'react-native'

import type { AddressBook, Contact } from '../address-book'
import { createAccessControl } from './access'

// iOS has a field for the birthday, and Android a date with this label.
const BIRTHDAY_LABEL = 'birthday'
const isIos = Platform.OS === 'ios'

// The note is left out: on iOS, reading it needs an entitlement that Apple grants per app.
const FIELDS = [
  ContactField.FAMILY_NAME,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.PREFIX,
  ContactField.SUFFIX,
  ContactField.COMPANY,
  ContactField.DEPARTMENT,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.URL_ADDRESSES,
  ContactField.ADDRESSES,
  isIos ? ContactField.BIRTHDAY : ContactField.DATES,
] as const

function toContact(details: PartialContactDetails<typeof FIELDS>): Contact {
  const birthday = isIos
    ? details.birthday
    : details.dates.find(({ label }) => label === BIRTHDAY_LABEL)?.date
  return {
    familyName: details.familyName ?? '',
    givenName: details.givenName ?? '',
    middleName: details.middleName ?? '',
    prefix: details.prefix ?? '',
    suffix: details.suffix ?? '',
    company: details.company ?? '',
    department: details.department ?? '',
    jobTitle: details.jobTitle ?? '',
    birthday: birthday ?? undefined,
    phones: details.phones.map(({ label, number }) => ({
      label: label ?? '',
      value: number ?? '',
    })),
    emails: details.emails.map(({ label, address }) => ({
      label: label ?? '',
      value: address ?? '',
    })),
    urls: details.urlAddresses.map(({ label, url }) => ({ label: label ?? '', value: url ?? '' })),
    addresses: details.addresses.map((address) => ({
      label: address.label ?? '',
      street: address.street ?? '',
      city: address.city ?? '',
      region: address.region ?? address.state ?? '',
      postcode: address.postcode ?? '',
      country: address.country ?? '',
    })),
  }
}

function toRecord({ birthday, phones, emails, urls, ...fields }: Contact): CreateContactRecord {
  return {
    ...fields,
    ...(birthday &&
      (isIos ? { birthday } : { dates: [{ label: BIRTHDAY_LABEL, date: birthday }] })),
    phones: phones.map(({ label, value }) => ({ label, number: value })),
    emails: emails.map(({ label, value }) => ({ label, address: value })),
    urlAddresses: urls.map(({ label, value }) => ({ label, url: value })),
  }
}

export const nativeAddressBook: AddressBook = {
  ...createAccessControl(getPermissionsAsync, requestPermissionsAsync),
  listContacts: async () => (await NativeContact.getAllDetails(FIELDS)).map(toContact),
  addContact: async (contact) => void (await NativeContact.create(toRecord(contact))),
}
