import { useMutation } from '@tanstack/react-query'

import { showErrorToast } from '@/api/error-message'
import { claimPerk, saveInvoicePdf } from '@/api/generated'
import { listPerksOptions } from '@/api/generated/@tanstack/react-query.gen'
import { invalidateTopic, queryClient } from '@/api/query-client'
import { useServices } from '@/device/services'
import { toViewableFile } from '@/features/drive/drive-model'
import { shareFile } from '@/features/viewer/file-export'
import { openFiles } from '@/features/viewer/open-file'

import type { InvoiceControls } from './InvoiceList'
import type { PerkListProps } from './PerkList'

interface ExclusiveMutation<Variables> {
  pendingId: string | undefined
  startMutation: (variables: Variables) => void
}

/** Runs one call at a time, and shows its failure. A second tap can precede the next render. */
function useExclusiveMutation<Variables extends { id: string }>(
  name: string,
  mutationFn: (variables: Variables) => Promise<void>,
): ExclusiveMutation<Variables> {
  const mutationKey = [name]
  const { isPending, variables, mutate } = useMutation({
    mutationKey,
    mutationFn,
    onError: (error) => showErrorToast(error, 'bills'),
  })
  return {
    pendingId: isPending ? variables.id : undefined,
    startMutation: (nextVariables) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(nextVariables)
    },
  }
}

export function useInvoiceControls(): InvoiceControls {
  const services = useServices()
  const { pendingId, startMutation } = useExclusiveMutation(
    'saveInvoicePdf',
    async ({ id, action }: { id: string; action: 'open' | 'share' }) => {
      const file = toViewableFile((await saveInvoicePdf({ path: { id } })).data)
      if (action === 'open') openFiles([file], 0)
      else await shareFile(services, file)
    },
  )
  return {
    pendingId,
    onOpen: (id) => startMutation({ id, action: 'open' }),
    onShare: (id) => startMutation({ id, action: 'share' }),
  }
}

export function usePerkClaim(): Pick<PerkListProps, 'pendingId' | 'onClaim'> {
  const { pendingId, startMutation } = useExclusiveMutation('claimPerk', async (path) => {
    try {
      await claimPerk({ path })
      queryClient.setQueryData(listPerksOptions().queryKey, (list) => ({
        items: (list?.items ?? []).map((perk) =>
          perk.id === path.id ? { ...perk, claimed: true } : perk,
        ),
      }))
    } catch (error) {
      // The perk may have expired, or a claim that timed out may have succeeded.
      void invalidateTopic('bills')
      throw error
    }
  })
  return { pendingId, onClaim: (id) => startMutation({ id }) }
}
