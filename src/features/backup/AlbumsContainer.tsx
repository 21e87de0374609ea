import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { useServices } from '@/device/services'

import { AlbumsView } from './AlbumsView'
import { useBackupSettings } from './backup-store'
import { grantAccess } from './request-access'

export function AlbumsContainer(): ReactElement {
  const { links, photoLibrary } = useServices()
  const albumIds = useBackupSettings((settings) => settings.albumIds)
  const albums = useQuery({
    queryKey: [{ _id: 'libraryAlbums' }],
    queryFn: async () => {
      const access = await photoLibrary.getAccess()
      return access === 'granted' ? photoLibrary.listAlbums() : access
    },
    meta: { persist: false },
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  })
  return (
    <AlbumsView
      albumIds={albumIds}
      albums={albums.data ?? (albums.isError ? 'error' : 'loading')}
      onBack={() => router.back()}
      onChange={(nextIds) => useBackupSettings.setState({ albumIds: nextIds })}
      onGrantAccess={() => void grantAccess(photoLibrary, links).then(() => albums.refetch())}
      onRetry={() => void albums.refetch()}
    />
  )
}
