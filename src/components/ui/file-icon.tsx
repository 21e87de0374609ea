import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Contact from 'lucide-react-native/icons/contact'
import File from 'lucide-react-native/icons/file'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileText from 'lucide-react-native/icons/file-text'
import Film from 'lucide-react-native/icons/film'
import Folder from 'lucide-react-native/icons/folder'
import Image from 'lucide-react-native/icons/image'
import Mail from 'lucide-react-native/icons/mail'
import Presentation from 'lucide-react-native/icons/presentation'
import Sheet from 'lucide-react-native/icons/sheet'
import type { ReactElement } from 'react'

import { IconTile } from './icon-tile'

/** The first match wins. Extensions cover senders that declare `application/octet-stream`. */
const fileTypes: { mime: RegExp; extension: RegExp; icon: LucideIcon }[] = [
  { mime: /^image\//, extension: /\.(jpe?g|png|gif|heic|webp)$/i, icon: Image },
  { mime: /^video\//, extension: /\.(mp4|mov|mkv)$/i, icon: Film },
  { mime: /^audio\//, extension: /\.(mp3|m4a|wav|aac)$/i, icon: AudioLines },
  { mime: /spreadsheet|excel|csv/, extension: /\.(xlsx?|csv|numbers)$/i, icon: Sheet },
  { mime: /presentation|powerpoint/, extension: /\.(pptx?|key)$/i, icon: Presentation },
  { mime: /zip|rar|7z|x-tar/, extension: /\.(zip|rar|7z|gz|tar)$/i, icon: FileArchive },
  { mime: /vcard/, extension: /\.vcf$/i, icon: Contact },
  { mime: /^message\//, extension: /\.eml$/i, icon: Mail },
  { mime: /^text\/|pdf|word/, extension: /\.(pdf|docx?|txt|md|pages)$/i, icon: FileText },
]

export function getFileIcon(mime: string, name = ''): LucideIcon {
  return fileTypes.find((type) => type.mime.test(mime) || type.extension.test(name))?.icon ?? File
}

interface FileIconProps {
  mime: string
  name?: string
  isFolder?: boolean
  size?: number
}

export function FileIcon({ mime, name, isFolder, size }: FileIconProps): ReactElement {
  if (isFolder) return <IconTile color="accentDrive" icon={Folder} size={size} />
  return <IconTile icon={getFileIcon(mime, name)} size={size} />
}
