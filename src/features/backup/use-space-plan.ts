import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useServices } from '@/device/services'

import { useBackupJobs } from './backup-store'
import { planFreeUp, selectLocalAssets, type SpacePlan } from './space-plan'

/** The plan lists the whole library, so during a run it is renewed only once per this many photos. */
const PHOTOS_PER_RENEWAL = 200

/** A plan is never persisted or cached, so "safe" is never an old answer. */
const planQueryOptions = {
  meta: { persist: false },
  refetchOnMount: 'always',
  structuralSharing: false,
  gcTime: 0,
} as const

/** Follows the drive and the photo job. Its removable assets include those that are only in iCloud. */
export function useSpacePlan(): UseQueryResult<SpacePlan> {
  const { photoLibrary } = useServices()
  const { state, itemsDone, lastRunAt } = useBackupJobs(({ photos }) => photos)
  const isRunning = state === 'running'
  const progress = isRunning ? Math.floor(itemsDone / PHOTOS_PER_RENEWAL) : `${state} ${lastRunAt}`
  return useQuery({
    // Every upload changes the topic `files`.
    queryKey: [{ _id: 'spacePlan', tags: isRunning ? [] : ['files'], progress }],
    queryFn: () => planFreeUp(photoLibrary),
    placeholderData: keepPreviousData,
    ...planQueryOptions,
  })
}

/** The plan that the user reviews: it removes only assets that use space on this phone. */
export function useReviewedPlan(): UseQueryResult<SpacePlan & { cloudOnlyCount: number }> {
  const { photoLibrary } = useServices()
  return useQuery({
    queryKey: [{ _id: 'reviewedPlan' }],
    queryFn: async ({ signal }) => {
      const plan = await planFreeUp(photoLibrary)
      const removableAssets = await selectLocalAssets(photoLibrary, plan.removableAssets, signal)
      const cloudOnlyCount = plan.removableAssets.length - removableAssets.length
      return { ...plan, removableAssets, cloudOnlyCount }
    },
    ...planQueryOptions,
  })
}
