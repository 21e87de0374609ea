import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker'
import { Platform } from 'react-native'

import type { FilePickers, PickedFile, PickResult } from '../file-pickers'

/** The size comes from the copy: a picker reports none, or that of the asset before conversion. */
function describeFile(uri: string, name?: string | null, mime?: string): PickedFile {
  const file = new File(uri)
  return {
    path: uri,
    name: name ?? file.name,
    mime: mime ?? 'application/octet-stream',
    sizeBytes: file.size,
  }
}

function convertImageResult({ assets }: ImagePickerResult): PickResult {
  const files = (assets ?? []).map(({ uri, fileName, mimeType }) =>
    describeFile(uri, fileName, mimeType),
  )
  return { status: 'picked', files }
}

/** iOS puts a picked document in `tmp/<bundle ID>-Inbox`, and expo-document-picker copies it again. */
function listSystemInboxes(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return []
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp')
  return temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'))
}

export const nativeFilePickers: FilePickers = {
  pickDocuments: async ({ allowsMultiple = true, mimeTypes = ['*/*'] } = {}) => {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      type: mimeTypes,
      copyToCacheDirectory: true,
    })
    const files = (assets ?? []).map(({ uri, name, mimeType }) => describeFile(uri, name, mimeType))
    return { status: 'picked', files }
  },
  // The system photo picker runs outside the app and needs no library permission.
  pickPhotos: async ({ allowsMultiple = true, imagesOnly = false } = {}) =>
    convertImageResult(
      await launchImageLibraryAsync({
        allowsMultipleSelection: allowsMultiple,
        mediaTypes: imagesOnly ? ['images'] : ['images', 'videos'],
        preferredAssetRepresentationMode: imagesOnly
          ? RepresentationMode.Compatible
          : RepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      }),
    ),
  takePhoto: async () => {
    const { granted } = await requestCameraPermissionsAsync()
    return granted ? convertImageResult(await launchCameraAsync()) : { status: 'denied' }
  },
  deleteCachedCopies: async () => {
    const caches = ['DocumentPicker', 'ImagePicker'].map((name) => new Directory(Paths.cache, name))
    for (const directory of [...caches, ...listSystemInboxes()]) {
      if (directory.exists) directory.delete()
    }
  },
}
