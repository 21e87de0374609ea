import type { DriveFile } from '@/api/generated'
import type { ContentSource } from '@/device/file-storage'
import { getPastTime } from '@/lib/fixtures'

const MB = 1024 * 1024

export function createSampleFile(name: string, fields: Partial<DriveFile> = {}): DriveFile {
  const createdAt = fields.createdAt ?? getPastTime({ minutes: 1 })
  return {
    id: name,
    ownerId: 'user',
    name,
    mime: '',
    sizeBytes: 0,
    isFolder: false,
    inVault: false,
    source: 'upload',
    childCount: 0,
    hasThumbnail: false,
    canModify: true,
    createdAt,
    capturedAt: createdAt,
    ...fields,
  }
}

export const sampleFolders = [
  createSampleFile('Photos', { isFolder: true, role: 'photos', childCount: 2418 }),
  createSampleFile('Mail attachments', { isFolder: true, role: 'attachments', childCount: 37 }),
  createSampleFile('Contracts', { isFolder: true, childCount: 1 }),
]

export const sampleFiles = (
  [
    ['Launch plan.pdf', 'application/pdf', 2.4 * MB],
    ['West Lake.heic', 'image/heic', 3.1 * MB],
    ['预算表.xlsx', 'application/vnd.ms-excel', 0.084 * MB],
    ['Interview.m4a', 'audio/mp4', 18 * MB],
    ['Sunset.jpg', 'image/jpeg', 4 * MB],
    ['Site visit.mp4', 'video/mp4', 296 * MB],
  ] as const
).map(([name, mime, sizeBytes], index) =>
  createSampleFile(name, {
    mime,
    sizeBytes,
    hasThumbnail: /^(image|video)/.test(mime),
    createdAt: getPastTime({ days: index }),
  }),
)

export function drawLandscape(skyColor: string, hillColor: string): ContentSource {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40"><path fill="${skyColor}" d="M0 0h40v40H0z"/><circle cx="30" cy="11" r="4" fill="#fff"/><path fill="${hillColor}" d="M0 32l13-14 10 11 7-6 10 9v8H0z"/></svg>`
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}` }
}

export function getSampleThumbnail({ hasThumbnail, mime }: DriveFile): ContentSource | undefined {
  if (!hasThumbnail) return undefined
  return mime === 'image/jpeg'
    ? drawLandscape('#fed7aa', '#9a5b3c')
    : drawLandscape('#bae6fd', '#3f7d6b')
}
