import { create } from 'zustand'

import type { AppLifecycleState } from '@/device/app-lifecycle'
import type { NetworkType } from '@/device/network'
import type { LocalNotification } from '@/device/notifications'

export type PermissionName = 'camera' | 'contacts' | 'microphone' | 'notifications' | 'photos'
export type PermissionAnswer = 'granted' | 'limited' | 'denied'

export type SharedItem =
  | { kind: 'link'; url: string; title: string }
  | { kind: 'text'; text: string; title: string }
  | { kind: 'file' | 'openedFile'; name: string; mime: string; bytes: Uint8Array<ArrayBuffer> }

interface DeviceState {
  networkType: NetworkType
  lifecycleState: AppLifecycleState
  permissions: Record<PermissionName, PermissionAnswer>
  /** The E.164 number of the fake SIM, or null when the carrier offers no token. */
  simPhone: string | null
  clipboardText: string
  notifications: LocalNotification[]
  openedUrls: string[]
  /** The last link with which another app opened this one. */
  incomingUrl: string
  sharedItems: SharedItem[]
  /** How many `Display` calls are in effect. */
  appSwitcherHideCount: number
  keepAwakeCount: number
}

/** The simulated phone. Stand-ins read it; the preview's panel and the tests write it. */
export const useDeviceState = create<DeviceState>(() => ({
  networkType: 'wifi',
  lifecycleState: 'active',
  permissions: {
    camera: 'granted',
    contacts: 'granted',
    microphone: 'granted',
    notifications: 'granted',
    photos: 'granted',
  },
  simPhone: null,
  clipboardText: '',
  notifications: [],
  openedUrls: [],
  incomingUrl: '',
  sharedItems: [],
  appSwitcherHideCount: 0,
  keepAwakeCount: 0,
}))

export function setPermission(name: PermissionName, answer: PermissionAnswer): void {
  useDeviceState.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: answer },
  }))
}

/** Calls `listener` when the field `key` changes. Returns a function that removes it. */
export function subscribeToDeviceField<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  return useDeviceState.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key])
  })
}
