import { Image } from 'expo-image'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Contact from 'lucide-react-native/icons/contact'
import Folder from 'lucide-react-native/icons/folder'
import Images from 'lucide-react-native/icons/images'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Paperclip from 'lucide-react-native/icons/paperclip'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { DriveFile } from '@/api/generated'
import { getFileIcon } from '@/components/ui/file-icon'
import { Icon } from '@/components/ui/icon'
import type { ContentSource } from '@/device/file-storage'
import { getTint, radius } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

const roleIcons = {
  photos: Images,
  contacts: Contact,
  messenger: MessageCircle,
  attachments: Paperclip,
  recordings: AudioLines,
}

interface FileThumbnailProps {
  file: DriveFile
  source?: ContentSource
  /** A tile is a square as wide as its parent. */
  variant: 'row' | 'tile'
}

/** The icon of the file's type shows until the thumbnail loads, and stays if it cannot. */
export function FileThumbnail({ file, source, variant }: FileThumbnailProps): ReactElement {
  const { colors } = useTheme()
  const color = file.isFolder ? 'accentDrive' : 'textSecondary'
  const folderIcon = file.role ? roleIcons[file.role] : Folder
  const icon = file.isFolder ? folderIcon : getFileIcon(file.mime, file.name)
  return (
    <View
      aria-hidden
      style={[styles.frame, styles[variant], { backgroundColor: getTint(colors[color]) }]}
    >
      <Icon color={color} icon={icon} size={variant === 'row' ? 20 : 32} />
      {source && <Image recyclingKey={file.id} source={source} style={StyleSheet.absoluteFill} />}
      {source && file.mime.startsWith('video/') && (
        <View style={styles.playBadge}>
          <Play color="#ffffff" fill="#ffffff" size={variant === 'row' ? 9 : 14} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  row: { borderRadius: radius.md, height: 40, width: 40 },
  tile: { aspectRatio: 1, borderRadius: radius.lg, width: '100%' },
  playBadge: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: '#00000080',
    borderRadius: radius.full,
    justifyContent: 'center',
    minWidth: 20,
    position: 'absolute',
    width: '30%',
  },
})
