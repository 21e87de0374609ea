import { create } from 'zustand'

import type { AddressBook, Contact } from '@/device/address-book'

import { createStandInAccess } from './access'

export const useAddressBookState = create(() => ({ contacts: [] as Contact[] }))

export const standInAddressBook: AddressBook = {
  ...createStandInAccess('contacts'),
  listContacts: async () => useAddressBookState.getState().contacts,
  addContact: async (contact) =>
    useAddressBookState.setState(({ contacts }) => ({ contacts: [...contacts, contact] })),
}
