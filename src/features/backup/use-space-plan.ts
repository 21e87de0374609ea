import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useServices } from '@/device/services'

import { useBackupJobs } from './backup-store'
import { planFreeUp, type SpacePlan } from './free-up-space'

/** The plan lists the whole library, so during a run it is renewed only once per this many photos. */
const PHOTOS_PER_RENEWAL = 200

/** Follows the drive and the photo job. It is never persisted, so "safe" is never an old answer. */
export function useSpacePlan(): UseQueryResult<SpacePlan> {
  const services = useServices()
  const { state, itemsDone, lastRunAt } = useBackupJobs(({ photos }) => photos)
  const isRunning = state === 'running'
  const progress = isRunning ? Math.floor(itemsDone / PHOTOS_PER_RENEWAL) : `${state} ${lastRunAt}`
  return useQuery({
    // Every upload changes the topic `files`.
    queryKey: [{ _id: 'spacePlan', tags: isRunning ? [] : ['files'], progress }],
    queryFn: () => planFreeUp(services),
    meta: { persist: false },
    placeholderData: keepPreviousData,
    refetchOnMount: 'always',
    structuralSharing: false,
    gcTime: 0,
  })
}
