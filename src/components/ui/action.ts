import type { LucideIcon } from 'lucide-react-native'

/** A command that a component renders as a button or a menu row. */
export interface Action {
  label: string
  icon?: LucideIcon
  onPress: () => void
}

export interface IconAction extends Action {
  icon: LucideIcon
}
