import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { type ReactElement, useEffect, useRef, useState } from 'react'

import { confirmAction } from '@/components/ui/dialogs'
import { useServices } from '@/device/services'
import { showDriveError } from '@/features/drive/drive-commands'
import { i18n } from '@/i18n/i18n'
import { getListState } from '@/lib/list-state'

import { restartJob } from './backup-runner'
import { freeUpSpace } from './free-up-space'
import { FreeUpProgressView } from './FreeUpProgressView'
import { FreeUpView } from './FreeUpView'
import type { BackedUpAsset } from './space-plan'
import { useReviewedPlan } from './use-space-plan'

const t = i18n.getFixedT(null, 'backup')

function confirmRemoval(count: number, isApplePhotos: boolean): Promise<boolean> {
  return confirmAction({
    title: t('freeUp.confirmTitle', { count }),
    message: t(isApplePhotos ? 'freeUp.iCloud' : 'freeUp.check'),
    confirmLabel: i18n.t('remove'),
    isDestructive: true,
  })
}

export function FreeUpContainer(): ReactElement {
  const services = useServices()
  const { getThumbnailUri, isApplePhotos } = services.photoLibrary
  const plan = useReviewedPlan()
  const assets = plan.data?.removableAssets ?? []
  const [checkedCount, setCheckedCount] = useState(0)
  const controller = useRef<AbortController>(undefined)
  // Nothing is deleted after the user has left the screen.
  useEffect(() => () => controller.current?.abort(), [])

  const removal = useMutation({
    mutationFn: (shownAssets: BackedUpAsset[]) => {
      controller.current = new AbortController()
      const onAssetChecked = (): void => setCheckedCount((count) => count + 1)
      setCheckedCount(0)
      return freeUpSpace(services, shownAssets, {
        signal: controller.current.signal,
        onAssetChecked,
      })
    },
    onError: (error) => {
      showDriveError(error)
      void plan.refetch()
    },
    onSettled: () => restartJob('photos'),
  })

  async function startRemoval(): Promise<void> {
    if (await confirmRemoval(assets.length, isApplePhotos)) removal.mutate(assets)
  }

  if (removal.isPending || removal.isSuccess) {
    return (
      <FreeUpProgressView
        checkedCount={checkedCount}
        isApplePhotos={isApplePhotos}
        onBack={() => router.back()}
        onCancel={() => controller.current?.abort()}
        result={removal.data}
        totalCount={removal.variables.length}
      />
    )
  }
  return (
    <FreeUpView
      assets={assets}
      cloudOnlyCount={plan.data?.cloudOnlyCount ?? 0}
      getThumbnailUri={getThumbnailUri}
      isApplePhotos={isApplePhotos}
      listState={getListState(plan)}
      onBack={() => router.back()}
      onFreeUp={() => void startRemoval()}
      partialCount={plan.data?.partialCount ?? 0}
    />
  )
}
