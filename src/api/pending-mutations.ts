import type { QueryKey } from '@tanstack/react-query'

import { createRecordStore } from '@/storage/record-store'

import type { EventTopic } from './generated'
import type * as sdk from './generated/sdk.gen'
import { hasTopic } from './query-topics'

export type Sdk = typeof sdk

/** An SDK call that the server has not yet answered. */
export interface PendingMutation {
  sequenceNumber: number
  operation: keyof Sdk
  options: unknown
  topics: EventTopic[]
}

export const pendingMutations = createRecordStore<PendingMutation>('mutations')

/** Returns the pending mutations, oldest first. */
export function listPendingMutations(): PendingMutation[] {
  return Object.values(pendingMutations.useRecords.getState()).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  )
}

/** A refetch would undo the optimistic update of a mutation that the server has not yet seen. */
export function canRefetchQuery(query: { queryKey: QueryKey }): boolean {
  return !Object.values(pendingMutations.useRecords.getState()).some(({ topics }) =>
    topics.some((topic) => hasTopic(query, topic)),
  )
}
