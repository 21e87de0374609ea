import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Mail from 'lucide-react-native/icons/mail'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { createThemedStyles } from '@/theme/use-theme'

const tabIcons = {
  mail: Mail,
  drive: HardDrive,
  notes: NotebookPen,
  bills: ReceiptText,
  me: CircleUserRound,
}

export const tabNames = ['mail', 'drive', 'notes', 'bills', 'me'] as const

export type TabName = (typeof tabNames)[number]

interface TabBarProps {
  tabs: readonly TabName[]
  selectedTab: TabName | undefined
  onSelect: (tab: TabName) => void
}

export function TabBar({ tabs, selectedTab, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab
        const color = isSelected ? 'textPrimary' : 'textTertiary'
        return (
          <PressableScale
            aria-selected={isSelected}
            key={tab}
            onPress={() => onSelect(tab)}
            role="tab"
            style={styles.tab}
          >
            <Icon
              color={color}
              icon={tabIcons[tab]}
              size={22}
              strokeWidth={isSelected ? 2.1 : 1.6}
            />
            <Text color={color} maxFontSizeMultiplier={1.3} variant="tab">
              {t(`tabs.${tab}`)}
            </Text>
          </PressableScale>
        )
      })}
    </View>
  )
}

/** Wraps a tab's screen. The tab bar covers the bottom safe area, so the screen must not pad it. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.chrome, flexDirection: 'row', justifyContent: 'center' },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: 3,
    maxWidth: 120,
    minHeight: 46,
  },
}))
