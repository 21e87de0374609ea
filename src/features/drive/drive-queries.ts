import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '@/api/api-error'
import { getAuthorizedSource } from '@/api/client'
import type { DriveFile, ListFilesData } from '@/api/generated'
import {
  getFileDetailsOptions,
  listFilesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import type { ContentSource } from '@/device/file-storage'
import { getListState, type ListState } from '@/lib/list-state'

import { type Breadcrumb, getFileLabel } from './drive-model'
import { useDrivePreferences } from './drive-preferences'

export type ListingQuery = NonNullable<ListFilesData['query']>

interface FileListing {
  files: DriveFile[]
  state: ListState
  /** The folder was deleted, or the user lost access to it. */
  isMissing: boolean
  hasNextPage: boolean
}

export function useFileListing(query: ListingQuery): FileListing {
  const sorting = useDrivePreferences((preferences) => preferences.sorting)
  const listing = useInfiniteQuery({
    ...listFilesInfiniteOptions({ query: { ...query, ...sorting } }),
    ...cursorPagination,
    select: joinPages,
    // While a search loads, the rows of the previous text stay in place.
    placeholderData: query.q ? keepPreviousData : undefined,
  })
  if (getErrorCode(listing.error) === 'notFound') {
    return { files: [], state: { status: 'ready' }, isMissing: true, hasNextPage: false }
  }
  const { data: files = [], hasNextPage } = listing
  return { files, state: getListState(listing), isMissing: false, hasNextPage }
}

export interface FolderNavigation {
  folderId: string | undefined
  /** From the root to the open folder. */
  breadcrumbs: Breadcrumb[]
  openFolder: (folder: DriveFile) => void
  openBreadcrumb: (index: number) => void
}

/** Shows the path that the user took at once, and the server's current one when it arrives. */
export function useFolderNavigation(rootName: string, initialFolderId?: string): FolderNavigation {
  const { t } = useTranslation('drive')
  const [position, setPosition] = useState({ folderId: initialFolderId, path: [] as DriveFile[] })
  const { folderId } = position
  const { data: details } = useQuery({
    ...getFileDetailsOptions({ path: { id: folderId ?? '' } }),
    enabled: folderId !== undefined,
  })
  const path = details ? [...details.ancestors, details.file] : position.path
  const openPath = (nextPath: DriveFile[]): void =>
    setPosition({ folderId: nextPath.at(-1)?.id, path: nextPath })

  return {
    folderId,
    breadcrumbs: [
      { name: rootName },
      ...path.map((folder) => ({ folderId: folder.id, name: getFileLabel(folder, t) })),
    ],
    openFolder: (folder) => openPath(folder.parentId === folderId ? [...path, folder] : [folder]),
    openBreadcrumb: (index) => openPath(path.slice(0, index)),
  }
}

const thumbnailSources = new WeakMap<DriveFile, ContentSource>()

/** Returns the same object for the same `file`, because an image view reloads a new one. */
export function getThumbnailSource(file: DriveFile): ContentSource | undefined {
  if (file.hasThumbnail && !thumbnailSources.has(file)) {
    thumbnailSources.set(file, getAuthorizedSource(`/files/${file.id}/thumbnail`))
  }
  return thumbnailSources.get(file)
}
