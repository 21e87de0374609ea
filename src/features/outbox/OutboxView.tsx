import MailCheck from 'lucide-react-native/icons/mail-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { EmptyState } from '@/components/ui/states'
import type { ListState } from '@/lib/list-state'

import type { OutboxItem } from './outbox-model'
import { type OutboxActions, OutboxRow } from './OutboxRow'

export interface OutboxViewProps {
  items: OutboxItem[]
  listState: ListState
  actions: OutboxActions
  onBack: () => void
}

export function OutboxView({ items, listState, actions, onBack }: OutboxViewProps): ReactElement {
  const { t } = useTranslation('outbox')
  return (
    <Screen hasReadableWidth onBack={onBack} title={t('title')}>
      <PagedList
        empty={
          <EmptyState
            color="accentDrive"
            icon={MailCheck}
            message={t('emptyMessage')}
            title={t('emptyTitle')}
          />
        }
        getKey={({ id }) => id}
        items={items}
        renderItem={(item) => <OutboxRow actions={actions} item={item} />}
        skeleton={{ leading: 'tile', lineCount: 3 }}
        state={listState}
      />
    </Screen>
  )
}
