import { useEffect, useEffectEvent, useState } from 'react'

import { getAuthorizedSource } from '@/api/client'
import { useIsOnline } from '@/api/connectivity'
import type { ContentSource, DownloadOptions, FileStorage } from '@/device/file-storage'
import { useServices } from '@/device/services'

import { getLocalCopy } from './file-cache'
import { isEncryptedPdf } from './pdf-encryption'
import { decodeTextLines, getViewerKind, MAX_TEXT_BYTES, type ViewableFile } from './viewer-model'

export type FileContent =
  | { kind: 'loading'; receivedBytes: number }
  | { kind: 'image' | 'pdf' | 'video' | 'audio'; source: ContentSource }
  | { kind: 'text'; lines: string[] }
  | { kind: 'other' | 'empty' | 'undecodable' | 'downloadFailed' | 'offline' }

function getPreviewFile(file: ViewableFile): ViewableFile {
  if ('localPath' in file || !file.previewApiPath) return file
  return { ...file, name: 'preview.jpg', apiPath: file.previewApiPath }
}

async function loadContent(
  files: FileStorage,
  file: ViewableFile,
  options: DownloadOptions,
): Promise<FileContent> {
  const kind = getViewerKind(file)
  if (file.sizeBytes === 0) return { kind: 'empty' }
  if (kind === 'other') return { kind }
  // Players stream with Range requests, so that a long video starts at once and can seek.
  if ((kind === 'video' || kind === 'audio') && 'apiPath' in file) {
    return { kind, source: getAuthorizedSource(file.apiPath) }
  }
  const path = await getLocalCopy(files, getPreviewFile(file), options)
  // Android's PDF view crashes on a file that needs a password.
  if (kind === 'pdf' && (await isEncryptedPdf(files, path))) return { kind: 'undecodable' }
  if (kind !== 'text') return { kind, source: { uri: files.getUri(path) } }
  const bytes = await files.readRange(path, 0, MAX_TEXT_BYTES)
  try {
    return { kind, lines: decodeTextLines(bytes) }
  } catch {
    return { kind: 'undecodable' }
  }
}

interface FileContentState {
  content: FileContent
  reload: () => void
  /** Called by an image view or player that cannot show its source. */
  reportDecodeError: () => void
}

/** Loads `file` once per mount, and again after a failure when the connection returns. */
export function useFileContent(file: ViewableFile): FileContentState {
  const { files } = useServices()
  const isOnline = useIsOnline()
  const [content, setContent] = useState<FileContent>({ kind: 'loading', receivedBytes: 0 })
  const [attemptNumber, setAttemptNumber] = useState(1)

  const startLoading = useEffectEvent((signal: AbortSignal) => {
    const updateContent = (nextContent: FileContent): void => {
      if (!signal.aborted) setContent(nextContent)
    }
    const onProgress = (receivedBytes: number): void =>
      updateContent({ kind: 'loading', receivedBytes })
    loadContent(files, file, { signal, onProgress }).then(updateContent, () =>
      updateContent({ kind: isOnline ? 'downloadFailed' : 'offline' }),
    )
  })
  useEffect(() => {
    const controller = new AbortController()
    startLoading(controller.signal)
    return () => controller.abort()
  }, [attemptNumber])

  function reload(): void {
    setContent({ kind: 'loading', receivedBytes: 0 })
    setAttemptNumber(attemptNumber + 1)
  }
  if (content.kind === 'offline' && isOnline) reload()

  const isStreaming = 'source' in content && content.source.headers !== undefined
  return {
    content,
    reload,
    reportDecodeError: () =>
      setContent({ kind: isStreaming && !isOnline ? 'offline' : 'undecodable' }),
  }
}
