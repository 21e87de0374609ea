import type { PushGateway, PushMessage } from '@/device/push-gateway'

export interface ScriptedPush {
  /** The time from registration to the message. */
  delayMs: number
  message: PushMessage
}

/** A push provider that accepts any token, and then emits the new-mail events of `script`. */
export function createFakePush(script: ScriptedPush[] = []): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>()
  let timers: ReturnType<typeof setTimeout>[] = []

  return {
    async register() {
      timers.forEach(clearTimeout)
      timers = script.map(({ delayMs, message }) =>
        setTimeout(() => handlers.forEach((handler) => handler(message)), delayMs),
      )
    },
    onMessage(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
    unregister: async () => timers.forEach(clearTimeout),
  }
}
