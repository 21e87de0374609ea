import { mergeSummaries } from './note-list-model'

const olderNote = { id: 'a', title: 'Lease', snippet: 'Sign', updatedAt: '2026-01-01T10:00:00Z' }
const newerNote = { id: 'b', title: 'Shopping', snippet: 'Tea', updatedAt: '2026-01-02T10:00:00Z' }
const updatedAt = '2026-01-03T10:00:00Z'

it('keeps the fields that an override leaves out', () => {
  const actual = mergeSummaries([olderNote], [{ id: 'a', title: 'New lease', updatedAt }])

  expect(actual).toEqual([{ id: 'a', title: 'New lease', snippet: 'Sign', updatedAt }])
})

it('moves a note that was changed on this device to the top', () => {
  const actual = mergeSummaries([newerNote, olderNote], [{ id: 'a', updatedAt }])

  expect(actual.map(({ id }) => id)).toEqual(['a', 'b'])
})

it('adds a note that the server lacks', () => {
  const actual = mergeSummaries([], [{ id: 'c', updatedAt }])

  expect(actual).toEqual([{ id: 'c', title: '', snippet: '', updatedAt }])
})
