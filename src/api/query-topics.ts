import type { QueryKey } from '@tanstack/react-query'

import type { EventTopic } from './generated'

/** Reports whether `topic` makes a query stale. A generated key lists its operation's tags. */
export function hasTopic({ queryKey }: { queryKey: QueryKey }, topic: EventTopic): boolean {
  const [parameters] = queryKey as [{ tags?: readonly string[] } | undefined]
  return topic === 'all' || parameters?.tags?.includes(topic) === true
}
