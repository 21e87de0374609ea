import { utf8ToBytes } from '@noble/hashes/utils.js'
import { create } from 'zustand'

import type { LibraryAsset, PhotoLibrary } from '@/device/photo-library'

import { createStandInAccess } from './access'
import { useDeviceState } from './device-state'
import { readStoredFile, storedFiles } from './file-storage'

export interface SimulatedPhoto extends LibraryAsset {
  /** The content of each resource, by file name. */
  resources: Record<string, Uint8Array | string>
  album: string
  thumbnailUri?: string
  isPartial?: boolean
  isInCloud?: boolean
  isUnreadable?: boolean
  /** A deletion skips it without an error. */
  isUndeletable?: boolean
  /** The app sees it under limited access too. */
  isSelected?: boolean
}

/** The simulated phone's photos. `readIds` records each read of content. */
export const usePhotoLibraryState = create(() => ({
  photos: [] as SimulatedPhoto[],
  canReadLocation: true,
  declinesDeletion: false,
  readIds: [] as string[],
}))

const { getState, setState } = usePhotoLibraryState

/** Adds a photo whose ID is `name`, or replaces the one that has it. */
export function putPhoto(name: string, fields: Partial<SimulatedPhoto> = {}): void {
  const photo: SimulatedPhoto = {
    id: name,
    name,
    capturedAtMs: Date.now(),
    modifiedAtMs: 1,
    album: 'Camera',
    resources: { [name]: `Content of ${name}` },
    ...fields,
  }
  setState(({ photos }) => ({ photos: [...photos.filter(({ id }) => id !== photo.id), photo] }))
}

function listVisiblePhotos(): SimulatedPhoto[] {
  const access = useDeviceState.getState().permissions.photos
  if (access === 'denied') throw new Error('access to photos is denied')
  return getState().photos.filter(({ isSelected }) => access === 'granted' || isSelected)
}

function listPhotosWithAlbums(): SimulatedPhoto[] {
  const access = useDeviceState.getState().permissions.photos
  if (access !== 'granted') throw new Error(`albums are unavailable with access=${access}`)
  return getState().photos
}

export const standInPhotoLibrary: PhotoLibrary = {
  ...createStandInAccess('photos'),
  isApplePhotos: true,
  canReadLocation: async () => getState().canReadLocation,
  listAlbums: async () =>
    [...new Set(listPhotosWithAlbums().map(({ album }) => album))].map((name) => ({
      id: name,
      name,
    })),
  listAssets: async (albumIds) =>
    (albumIds ? listPhotosWithAlbums() : listVisiblePhotos())
      .filter(({ album }) => albumIds?.includes(album) ?? true)
      .map(({ id, name, capturedAtMs, modifiedAtMs }) => ({
        id,
        name,
        capturedAtMs,
        modifiedAtMs,
      })),
  getThumbnailUri: (assetId) =>
    getState().photos.find(({ id }) => id === assetId)?.thumbnailUri ?? '',
  isOnDevice: async (assetId) =>
    getState().photos.some(({ id, isInCloud }) => id === assetId && !isInCloud),
  readAsset: async (asset, { exportDirectory, allowsDownload }) => {
    const photo = listVisiblePhotos().find(({ id }) => id === asset.id)
    if (!photo || photo.isUnreadable || (photo.isInCloud && !allowsDownload)) {
      throw new Error(`asset id=${asset.id} cannot be read`)
    }
    setState(({ readIds }) => ({ readIds: [...readIds, asset.id] }))
    const resources = Object.entries(photo.resources).map(([name, content]) => {
      const path = `${exportDirectory}/${name}`
      storedFiles.set(
        path,
        new Uint8Array(typeof content === 'string' ? utf8ToBytes(content) : content),
      )
      return { path, name }
    })
    return { resources, isPartial: photo.isPartial ?? false }
  },
  deleteAssets: async (assetIds) => {
    if (getState().declinesDeletion) throw new Error('the user declined the deletion')
    setState(({ photos }) => ({
      photos: photos.filter(({ id, isUndeletable }) => isUndeletable || !assetIds.includes(id)),
    }))
  },
  saveFile: async (path) => {
    const name = path.slice(path.lastIndexOf('/') + 1)
    putPhoto(name, { resources: { [name]: readStoredFile(path) }, modifiedAtMs: Date.now() })
  },
  subscribe: (listener) =>
    usePhotoLibraryState.subscribe((state, previousState) => {
      if (state.photos !== previousState.photos) listener()
    }),
}
