import type { ReactElement } from 'react'

import type { VideoViewProps } from '@/device/media'
import { useServices } from '@/device/services'

import { AudioControls } from './AudioControls'
import { openInOtherApp, shareFile } from './file-export'
import { FileViewerView, type FileViewerViewProps } from './FileViewerView'
import { useAudioPlayback } from './use-audio-playback'
import { useFileContent } from './use-file-content'

type FileViewerProps = Pick<FileViewerViewProps, 'file' | 'position' | 'backIcon' | 'onBack'>

function AudioPlayer({ source, onError }: VideoViewProps): ReactElement {
  return <AudioControls {...useAudioPlayback(source, onError)} />
}

function FileViewer(props: FileViewerProps): ReactElement {
  const services = useServices()
  const { PdfView, VideoView } = services.media
  const { content, reload, reportDecodeError } = useFileContent(props.file)
  return (
    <FileViewerView
      {...props}
      content={content}
      onDecodeError={reportDecodeError}
      onOpenInOtherApp={() => void openInOtherApp(services, props.file)}
      onRetry={reload}
      onShare={() => void shareFile(services, props.file)}
      renderMedia={(kind, source) => {
        if (kind === 'pdf') return <PdfView onError={reportDecodeError} uri={source.uri} />
        if (kind === 'video') return <VideoView onError={reportDecodeError} source={source} />
        return <AudioPlayer onError={reportDecodeError} source={source} />
      }}
    />
  )
}

/** Shows a drive file, a mail attachment or a local file as a whole screen or pane. */
export function FileViewerContainer(props: FileViewerProps): ReactElement {
  const { file } = props
  return <FileViewer {...props} key={'apiPath' in file ? file.apiPath : file.localPath} />
}
