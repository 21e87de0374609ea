import type { LucideIcon } from 'lucide-react-native'
import Archive from 'lucide-react-native/icons/archive'
import FilePen from 'lucide-react-native/icons/file-pen'
import Folder from 'lucide-react-native/icons/folder'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Inbox from 'lucide-react-native/icons/inbox'
import Mail from 'lucide-react-native/icons/mail'
import MailOpen from 'lucide-react-native/icons/mail-open'
import Send from 'lucide-react-native/icons/send'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Star from 'lucide-react-native/icons/star'
import StarOff from 'lucide-react-native/icons/star-off'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Undo2 from 'lucide-react-native/icons/undo-2'

import type { FolderRole, TriageAction } from '@/api/generated'

export const folderIcons: Record<FolderRole | 'starred', LucideIcon> = {
  inbox: Inbox,
  sent: Send,
  drafts: FilePen,
  trash: Trash2,
  spam: ShieldAlert,
  archive: Archive,
  custom: Folder,
  starred: Star,
}

export const actionIcons: Record<TriageAction, LucideIcon> = {
  markRead: MailOpen,
  markUnread: Mail,
  star: Star,
  unstar: StarOff,
  archive: Archive,
  trash: Trash2,
  spam: ShieldAlert,
  notSpam: ShieldCheck,
  restore: Undo2,
  move: FolderInput,
  deleteForever: Trash2,
}
