import File from 'lucide-react-native/icons/file'
import Link from 'lucide-react-native/icons/link'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ShareLink } from '@/api/generated'
import { IconTile } from '@/components/ui/icon-tile'
import { ListRow } from '@/components/ui/list-row'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'

const tiles = {
  mail: { icon: Mail, color: 'accentMail' },
  file: { icon: File, color: 'accentDrive' },
} as const

export interface LinksViewProps {
  links: ShareLink[]
  state: ListState
  onOpen: (link: ShareLink) => void
  onBack: () => void
}

export function LinksView({ links, state, onOpen, onBack }: LinksViewProps): ReactElement {
  const { t } = useTranslation(['sharing', 'mail'])
  const { formatDateTime } = useFormatters()
  return (
    <Screen hasReadableWidth onBack={onBack} title={t('list.title')}>
      <PagedList
        empty={
          <EmptyState icon={Link} message={t('list.emptyMessage')} title={t('list.emptyTitle')} />
        }
        getKey={(link) => link.id}
        items={links}
        renderItem={(link) => (
          <ListRow
            hasChevron
            leading={<IconTile {...tiles[link.kind]} />}
            onPress={() => onOpen(link)}
            subtitle={t('list.expiry', { date: formatDateTime(link.expiresAt) })}
            title={link.title || t('mail:noSubject')}
          />
        )}
        separatorInset={68}
        skeleton={{ leading: 'tile' }}
        state={state}
      />
    </Screen>
  )
}
