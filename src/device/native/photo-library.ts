import {
  addListener,
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  type GranularPermission,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library'
import { PermissionsAndroid, Platform } from 'react-native'

import type { AssetContent, LibraryAsset, PhotoLibrary } from '../photo-library'
import { createAccessControl } from './access'
import { nativeFileStorage } from './file-storage'
import { exportApplePhoto } from './photo-resources'

const MEDIA_PERMISSIONS: GranularPermission[] = ['photo', 'video']
const FIRST_ANDROID_API_WITH_REDACTION = 29

async function queryAssets(album?: Album): Promise<LibraryAsset[]> {
  const query = new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
  const assets = await (album ? query.album(album) : query).exeForMetadata()
  return assets.map(({ id, filename, creationTime, modificationTime }) => ({
    id,
    name: filename ?? '',
    capturedAtMs: creationTime ?? modificationTime ?? 0,
    modifiedAtMs: modificationTime ?? 0,
  }))
}

async function listAssets(albumIds: string[] | null): Promise<LibraryAsset[]> {
  if (!albumIds) return queryAssets()
  // A query for an album that no longer exists rejects.
  const albums = (await Album.getAll()).filter(({ id }) => albumIds.includes(id))
  const assets = (await Promise.all(albums.map(queryAssets))).flat()
  return [...new Map(assets.map((asset) => [asset.id, asset])).values()]
}

/** An Android asset is one file, the video of a motion photo included, and is read in place. */
async function locateAndroidPhoto({ id, name }: LibraryAsset): Promise<AssetContent> {
  return { resources: [{ path: await new Asset(id).getUri(), name }], isPartial: false }
}

export const nativePhotoLibrary: PhotoLibrary = {
  ...createAccessControl(
    () => getPermissionsAsync(false, MEDIA_PERMISSIONS),
    () => requestPermissionsAsync(false, MEDIA_PERMISSIONS),
  ),
  isApplePhotos: Platform.OS === 'ios',
  canReadLocation: async () =>
    Platform.OS !== 'android' ||
    Platform.Version < FIRST_ANDROID_API_WITH_REDACTION ||
    PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION),
  listAlbums: async () =>
    Promise.all(
      (await Album.getAll()).map(async (album) => ({ id: album.id, name: await album.getTitle() })),
    ),
  listAssets,
  // An ID is a ph:// or content:// URI, which expo-image loads.
  getThumbnailUri: (assetId) => assetId,
  isOnDevice: async (assetId) =>
    Platform.OS !== 'ios' || !(await new Asset(assetId).getIsInCloud()),
  readAsset: Platform.OS === 'ios' ? exportApplePhoto : locateAndroidPhoto,
  deleteAssets: (assetIds) => Asset.delete(assetIds.map((id) => new Asset(id))),
  saveFile: async (path) => void (await Asset.create(nativeFileStorage.getUri(path))),
  subscribe: (listener) => {
    const subscription = addListener(listener)
    return () => subscription.remove()
  },
}
