import { findNewSessions } from './device-model'

function createSession(id: string, createdAt: string) {
  return { id, createdAt, lastUsedAt: createdAt, deviceName: id, isCurrent: id === 'current' }
}

const sessions = [
  createSession('earlier', '2027-01-10T17:00:00+08:00'),
  createSession('current', '2027-01-10T10:00:00Z'),
  createSession('later', '2027-01-10T10:00:00.5Z'),
  createSession('latest', '2027-01-11T10:00:00Z'),
]

it('finds the sessions that started after the current one, newest first', () => {
  expect(findNewSessions(sessions, []).map(({ id }) => id)).toEqual(['latest', 'later'])
})

it('omits known sessions', () => {
  expect(findNewSessions(sessions, ['latest']).map(({ id }) => id)).toEqual(['later'])
})
