import AtSign from 'lucide-react-native/icons/at-sign'
import Bell from 'lucide-react-native/icons/bell'
import Download from 'lucide-react-native/icons/download'
import Info from 'lucide-react-native/icons/info'
import Languages from 'lucide-react-native/icons/languages'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Link from 'lucide-react-native/icons/link'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { User } from '@/api/generated'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import type { LanguagePreference } from '@/i18n/language-store'
import type { Appearance } from '@/theme/appearance-store'

const sections = {
  mail: [
    { item: 'accounts', icon: AtSign, titleKey: 'accounts:title' },
    { item: 'notifications', icon: Bell, titleKey: 'alerts:title' },
    { item: 'links', icon: Link, titleKey: 'sharing:list.title' },
  ],
  support: [
    { item: 'help', icon: LifeBuoy, titleKey: 'help:title' },
    { item: 'about', icon: Info, titleKey: 'me:about.title' },
  ],
  settings: [
    { item: 'language', icon: Languages, titleKey: 'me:language.title' },
    { item: 'appearance', icon: SunMoon, titleKey: 'me:appearance.title' },
  ],
  account: [
    { item: 'devices', icon: MonitorSmartphone, titleKey: 'devices:title' },
    { item: 'export', icon: Download, titleKey: 'accountData:export.title' },
    { item: 'delete-account', icon: UserX, titleKey: 'accountData:deletion.title' },
  ],
} as const

type SectionName = keyof typeof sections

/** An item that opens a screen has the name of that screen's route. */
export type MenuItem = (typeof sections)[SectionName][number]['item']

export interface MeMenuProps {
  user?: User
  accountCount?: number
  deviceCount?: number
  language: LanguagePreference
  appearance: Appearance
  onSelect: (item: MenuItem) => void
}

function getAlertChannels({ pushAlert, smsAlert }: User): 'both' | 'push' | 'sms' | 'off' {
  if (pushAlert) return smsAlert ? 'both' : 'push'
  return smsAlert ? 'sms' : 'off'
}

export function MeMenu({
  user,
  accountCount,
  deviceCount,
  language,
  appearance,
  onSelect,
}: MeMenuProps): ReactElement[] {
  const { t } = useTranslation([
    'me',
    'accountData',
    'accounts',
    'alerts',
    'devices',
    'help',
    'sharing',
  ])
  const values: Partial<Record<MenuItem, string>> = {
    accounts: accountCount?.toString(),
    notifications: user && t(`alerts.${getAlertChannels(user)}`),
    language: t(`language.${language}`),
    appearance: t(`appearance.${appearance}`),
    devices: deviceCount?.toString(),
  }
  return (Object.keys(sections) as SectionName[]).map((section) => (
    <RowGroup key={section} separatorInset={48} title={t(`sections.${section}`)}>
      {sections[section].map(({ item, icon, titleKey }) => (
        <ListRow
          hasChevron
          icon={icon}
          key={item}
          onPress={() => onSelect(item)}
          title={t(titleKey)}
          value={values[item]}
        />
      ))}
    </RowGroup>
  ))
}
