import type { Session } from '@/api/generated'
import { defineFixtures, failedListState, getPastTime, noop } from '@/lib/fixtures'

import { DevicesView, type DevicesViewProps } from './DevicesView'

function createSession(deviceName: string, ageInDays: number, isCurrent = false): Session {
  return {
    id: deviceName,
    deviceName,
    isCurrent,
    createdAt: getPastTime({ days: ageInDays, hours: 2 }),
    lastUsedAt: getPastTime({ days: Math.floor(ageInDays / 8) }),
  }
}

const sessions = [
  createSession('iPhone 16', 30, true),
  createSession('iPad Air', 0),
  createSession('兰的 HUAWEI Mate 70 Pro 典藏版（工作手机）', 9),
  createSession('', 60),
]

const props: DevicesViewProps = {
  sessions,
  state: { status: 'ready' },
  onRevoke: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(DevicesView, {
  several: props,
  single: { ...props, sessions: sessions.slice(0, 1) },
  revoking: { ...props, revokingId: 'iPad Air' },
  cached: { ...props, state: { status: 'ready', isPaused: true } },
  loading: { ...props, state: { status: 'loading' } },
  error: { ...props, state: failedListState },
  offline: { ...props, state: { status: 'offline' } },
})
