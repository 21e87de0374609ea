import { useMemo } from 'react'

import { useIsOnline } from '@/api/connectivity'
import { useUploadStore } from '@/features/uploads/upload-queue'

import { useImportProgress, useImports } from './import-store'
import { decryptMetadata } from './vault-keys'
import { getImportStatus, type ImportRow } from './vault-model'
import type { VaultSession } from './vault-session'

export function useImportRows({ vaultId, vaultKey }: VaultSession): ImportRow[] {
  const records = useImports()
  const progressById = useImportProgress()
  const uploads = useUploadStore()
  const isOnline = useIsOnline()
  const imports = useMemo(
    () =>
      Object.values(records)
        .filter((record) => record.vaultId === vaultId)
        .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
        .map(({ id, encryptedMetadata }) => ({
          id,
          metadata: decryptMetadata(vaultKey, id, encryptedMetadata),
        })),
    [records, vaultId, vaultKey],
  )
  return imports.map(({ id, metadata }) => ({
    kind: 'import',
    id,
    metadata,
    status: getImportStatus(progressById[id] ?? {}, uploads[id], isOnline),
  }))
}
