import type { InfiniteData, QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import type { DriveFile, DriveFilePage } from '@/api/generated'
import { listFilesInfiniteQueryKey } from '@/api/generated/@tanstack/react-query.gen'
import { enqueueMutation } from '@/api/offline-mutations'
import { splitIntoBatches } from '@/lib/batches'
import { useSessionStore } from '@/session/session-store'

import { compareFiles, type FileLocation, type Sorting } from './drive-model'
import { useDrivePreferences } from './drive-preferences'
import type { ListingQuery } from './drive-queries'

const MAX_IDS_PER_REQUEST = 1000

type Listing = InfiniteData<DriveFilePage>
type UpdatePage = (items: DriveFile[], query: ListingQuery, pageIndex: number) => DriveFile[]

function updateListings(
  queryClient: QueryClient,
  operation: 'listFiles' | 'listTrash',
  updatePage: UpdatePage,
): void {
  const filter = { queryKey: [{ _id: operation, _infinite: true }] }
  for (const [queryKey, listing] of queryClient.getQueriesData<Listing>(filter)) {
    if (!listing) continue
    const [{ query = {} }] = queryKey as [{ query?: ListingQuery }]
    const pages = listing.pages.map((page, pageIndex) => ({
      ...page,
      items: updatePage(page.items, query, pageIndex),
    }))
    queryClient.setQueryData(queryKey, { ...listing, pages })
  }
}

function excludeFiles(files: DriveFile[]): (items: DriveFile[]) => DriveFile[] {
  const ids = new Set(files.map(({ id }) => id))
  return (items) => items.filter(({ id }) => !ids.has(id))
}

function isListedIn(file: DriveFile, query: ListingQuery): boolean {
  if (query.q || query.area === 'vault' || (query.foldersOnly && !file.isFolder)) return false
  return query.parentId === file.parentId && query.groupId === file.groupId
}

/** Shows `files` in the cached listing of their folder, and in no other folder. */
function relistFiles(queryClient: QueryClient, files: DriveFile[]): void {
  const removeFiles = excludeFiles(files)
  updateListings(queryClient, 'listFiles', (items, query, pageIndex) => {
    if (query.q) return items
    const addedFiles = pageIndex === 0 ? files.filter((file) => isListedIn(file, query)) : []
    if (addedFiles.length === 0) return removeFiles(items)
    return [...removeFiles(items), ...addedFiles].sort((first, second) =>
      compareFiles(first, second, query as Sorting),
    )
  })
}

function enqueueForFiles(
  operation: 'deleteFiles' | 'restoreFiles' | 'purgeFiles' | 'moveFiles',
  files: DriveFile[],
  updateCache: (queryClient: QueryClient) => void,
  body: { parentId?: string } = {},
): void {
  for (const batch of splitIntoBatches(files, MAX_IDS_PER_REQUEST)) {
    const options = { body: { ...body, ids: batch.map(({ id }) => id) } }
    void enqueueMutation({ operation, options, topics: ['files'], updateCache })
  }
}

export function createFolder(name: string, location: FileLocation): void {
  const now = new Date().toISOString()
  const folder: DriveFile = {
    ...location,
    id: randomUUID(),
    ownerId: useSessionStore.getState().session?.userId ?? '',
    name,
    mime: '',
    sizeBytes: 0,
    isFolder: true,
    inVault: false,
    source: 'upload',
    childCount: 0,
    hasThumbnail: false,
    canModify: true,
    createdAt: now,
    capturedAt: now,
  }
  void enqueueMutation({
    operation: 'createDriveFolder',
    options: { body: { ...location, id: folder.id, name } },
    topics: ['files'],
    updateCache: (queryClient) => {
      relistFiles(queryClient, [folder])
      // The folder opens, empty, before the server knows it.
      const query = { ...location, parentId: folder.id, ...useDrivePreferences.getState().sorting }
      const emptyListing: Listing = { pages: [{ items: [] }], pageParams: [{}] }
      queryClient.setQueryData(listFilesInfiniteQueryKey({ query }), emptyListing)
    },
  })
}

export function renameFile({ id }: DriveFile, name: string): void {
  void enqueueMutation({
    operation: 'renameFile',
    options: { path: { id }, body: { name } },
    topics: ['files'],
    updateCache: (queryClient) =>
      updateListings(queryClient, 'listFiles', (items) =>
        items.map((item) => (item.id === id ? { ...item, name } : item)),
      ),
  })
}

export function moveFiles(files: DriveFile[], parentId: string | undefined): void {
  const movedFiles = files.map((file) => ({ ...file, parentId }))
  enqueueForFiles('moveFiles', files, (queryClient) => relistFiles(queryClient, movedFiles), {
    parentId,
  })
}

/** Moves each file back to the folder that its `parentId` still names. */
export function undoMove(files: DriveFile[]): void {
  for (const parentId of new Set(files.map((file) => file.parentId))) {
    moveFiles(
      files.filter((file) => file.parentId === parentId),
      parentId,
    )
  }
}

export function trashFiles(files: DriveFile[]): void {
  enqueueForFiles('deleteFiles', files, (queryClient) =>
    updateListings(queryClient, 'listFiles', excludeFiles(files)),
  )
}

export function restoreFiles(files: DriveFile[]): void {
  enqueueForFiles('restoreFiles', files, (queryClient) => {
    updateListings(queryClient, 'listTrash', excludeFiles(files))
    relistFiles(
      queryClient,
      files.map((file) => ({ ...file, deletedAt: undefined })),
    )
  })
}

export function purgeFiles(files: DriveFile[]): void {
  enqueueForFiles('purgeFiles', files, (queryClient) =>
    updateListings(queryClient, 'listTrash', excludeFiles(files)),
  )
}
