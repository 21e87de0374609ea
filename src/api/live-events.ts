import { focusManager } from '@tanstack/react-query'

import { getBackoffDelayMs } from '@/lib/backoff'
import { coalesceByKey } from '@/lib/coalesce'

import { openAuthorizedWebSocket } from './client'
import { useNetworkStore } from './connectivity'
import type { Event as LiveEvent, EventTopic } from './generated'
import { invalidateTopic, refetchStaleQueries, setIsRefetchDeferred } from './query-client'

const REFETCH_INTERVAL_MS = 250
const FIRST_EVENT_TIMEOUT_MS = 2000
const CHANGE_EVENT_TIMEOUT_MS = 100

const listeners = new Set<(event: LiveEvent) => void>()

/** Calls `listener` with each event from the server. Returns a function that removes it. */
export function subscribeToLiveEvents(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/**
 * Refetches `topic` once for a change that the server has just answered. The change's event may
 * still arrive and do that, may have come before the answer, or may be lost.
 */
export function invalidateUnlessEventArrives(topic: EventTopic): void {
  const timer = setTimeout(() => {
    unsubscribe()
    void invalidateTopic(topic)
  }, CHANGE_EVENT_TIMEOUT_MS)
  const unsubscribe = subscribeToLiveEvents((event) => {
    if (event.topic !== topic) return
    unsubscribe()
    clearTimeout(timer)
  })
}

/** Keeps the event socket open and the queries fresh until the returned function is called. */
export function startLiveEvents(): () => void {
  const scheduleInvalidation = coalesceByKey(invalidateTopic, REFETCH_INTERVAL_MS)
  let socket: WebSocket | undefined
  let failureCount = 0
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let deferralTimer: ReturnType<typeof setTimeout> | undefined

  function endDeferral(): void {
    clearTimeout(deferralTimer)
    setIsRefetchDeferred(false)
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer)
    if (!socket) return
    socket.onmessage = null
    socket.onclose = null
    socket.close()
    socket = undefined
  }

  function reconnect(): void {
    disconnect()
    if (useNetworkStore.getState().type === 'offline') return
    socket = openAuthorizedWebSocket('/events')
    socket.onmessage = (message) => {
      const event = JSON.parse(String(message.data)) as LiveEvent
      failureCount = 0
      endDeferral()
      scheduleInvalidation(event.topic)
      listeners.forEach((listener) => listener(event))
    }
    socket.onclose = () => {
      failureCount += 1
      // A refused handshake carries no status, so a request finds out whether the session ended.
      scheduleInvalidation('me')
      reconnectTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount))
    }
  }

  /** A new socket's first event refetches every query, so an earlier refetch would be repeated. */
  function reconnectAndDeferRefetches(): void {
    endDeferral()
    reconnect()
    if (!socket) return
    setIsRefetchDeferred(true)
    deferralTimer = setTimeout(() => {
      endDeferral()
      void refetchStaleQueries()
    }, FIRST_EVENT_TIMEOUT_MS)
  }

  // A move between Wi-Fi and cellular can break the connection without a close event.
  const unsubscribeFromNetwork = useNetworkStore.subscribe((network, previousNetwork) => {
    if (network.type !== previousNetwork.type) reconnectAndDeferRefetches()
  })
  // The system may have dropped the connection of a suspended app without a close event.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) reconnectAndDeferRefetches()
  })
  reconnectAndDeferRefetches()
  return () => {
    unsubscribeFromNetwork()
    unsubscribeFromFocus()
    endDeferral()
    disconnect()
  }
}
