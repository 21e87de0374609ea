import { compareDesc } from 'date-fns/compareDesc'
import { isAfter } from 'date-fns/isAfter'

import type { Session } from '@/api/generated'
import { i18n } from '@/i18n/i18n'

export function getDeviceName({ deviceName }: Session): string {
  return deviceName.trim() || i18n.t('devices:unnamed')
}

/** Returns the sessions that started after the current one and are not in `knownIds`, newest first. */
export function findNewSessions(sessions: Session[], knownIds: string[]): Session[] {
  const currentSession = sessions.find(({ isCurrent }) => isCurrent)
  if (!currentSession) return []
  return sessions
    .filter(
      ({ id, createdAt }) => !knownIds.includes(id) && isAfter(createdAt, currentSession.createdAt),
    )
    .sort((first, second) => compareDesc(first.createdAt, second.createdAt))
}

/** Returns the notice for `newSessions`, which are sorted newest first, or undefined if there are none. */
export function describeSignIns(newSessions: Session[]): string | undefined {
  const [latestSession] = newSessions
  if (!latestSession) return undefined
  return i18n.t('devices:newSignIn', {
    count: newSessions.length,
    name: getDeviceName(latestSession),
  })
}
