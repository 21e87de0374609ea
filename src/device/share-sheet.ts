import type { LocalPath } from './file-storage'

/** The receiving app shows the last segment of `path` as the file name. */
export interface SharedFile {
  path: LocalPath
  mime: string
}

/** Each call resolves when the system UI closes, whether or not the user chose a target. */
export interface ShareSheet {
  shareFile: (file: SharedFile) => Promise<void>
  shareLink: (link: { url: string; title: string }) => Promise<void>
  shareText: (content: { text: string; title: string }) => Promise<void>
  /** Rejects when no installed app accepts `file.mime`. */
  openInOtherApp: (file: SharedFile) => Promise<void>
}
