import { listMissingContacts } from './contact-matching'
import { createSampleContact } from './sample-contacts'

const linWei = createSampleContact('林', '伟', ['139 0013 9000'])

it.each([
  ['the number in another format', createSampleContact('林', '伟', ['+86 13900139000'])],
  ['the whole name in one field', createSampleContact('', '林伟', ['13900139000'])],
  ['an added number', createSampleContact('林', '伟', ['13700137000', '13900139000'])],
  ['a new name', createSampleContact('', '老林', ['13900139000'])],
])('recognises a contact with %s', (_, phoneContact) => {
  expect(listMissingContacts([linWei], [phoneContact])).toEqual([])
})

it('restores another person with the same name', () => {
  expect(listMissingContacts([linWei], [createSampleContact('林', '伟', ['13700137000'])])).toEqual(
    [linWei],
  )
})

it('restores a person who shares a number with a contact on the phone', () => {
  const relative = createSampleContact('林', '芳', ['139 0013 9000'])

  expect(listMissingContacts([linWei, relative], [relative])).toEqual([linWei])
})

it('restores a contact once when the snapshot holds it twice', () => {
  expect(listMissingContacts([linWei, { ...linWei }], [])).toEqual([linWei])
})
