import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { TFunction } from 'i18next'

import type { DriveFile, FileOrder, FileSort } from '@/api/generated'
import type { RemoteFile } from '@/features/viewer/viewer-model'

export const MAX_NAME_LENGTH = 255
const TRASH_RETENTION_DAYS = 30

/** A folder. Without `parentId` it is the root of the group, or of the user's own drive. */
export interface FileLocation {
  groupId?: string
  parentId?: string
}

export interface Sorting {
  sort: FileSort
  order: FileOrder
}

export interface Breadcrumb {
  /** Undefined for the root. */
  folderId?: string
  name: string
}

export type FileLayout = 'list' | 'grid'

export function getFileLabel({ name, role }: DriveFile, t: TFunction<'drive'>): string {
  return role ? t(`folderRoles.${role}`) : name
}

/** Approximates the server's order, for a row that is shown before the server has answered. */
export function compareFiles(
  first: DriveFile,
  second: DriveFile,
  { sort, order }: Sorting,
): number {
  const difference = {
    name: first.name.localeCompare(second.name),
    date: Date.parse(first.createdAt) - Date.parse(second.createdAt),
    size: first.sizeBytes - second.sizeBytes,
  }[sort]
  return (
    Number(second.isFolder) - Number(first.isFolder) || (order === 'asc' ? difference : -difference)
  )
}

export function toViewableFile({ id, name, mime, sizeBytes, hasThumbnail }: DriveFile): RemoteFile {
  const needsPreview = hasThumbnail && /^image\/(?!jpeg|png|gif|webp)/.test(mime)
  return {
    name,
    mime,
    sizeBytes,
    apiPath: `/files/${id}`,
    previewApiPath: needsPreview ? `/files/${id}/thumbnail?size=large` : undefined,
  }
}

export function countDaysUntilPurge(deletedAt: string): number {
  return Math.max(1, TRASH_RETENTION_DAYS - differenceInCalendarDays(Date.now(), deletedAt))
}

/** Returns the code with which the server would refuse `operation` on `files`, if it would. */
export function findRefusalCode(
  operation: 'move' | 'delete',
  files: DriveFile[],
): 'notFileOwner' | 'systemFolder' | undefined {
  if (files.some(({ canModify }) => !canModify)) return 'notFileOwner'
  return operation === 'move' && files.some(({ role }) => role) ? 'systemFolder' : undefined
}
