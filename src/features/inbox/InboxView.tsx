import CloudOff from 'lucide-react-native/icons/cloud-off'
import PenLine from 'lucide-react-native/icons/pen-line'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Folder, MailSummary, TriageAction } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FloatingButton } from '@/components/ui/floating-button'
import { PagedList } from '@/components/ui/paged-list'
import { Screen } from '@/components/ui/screen'
import { Separator } from '@/components/ui/separator'
import { getFolderName } from '@/features/mail/mail-labels'
import type { Selection } from '@/lib/use-selection'
import { spacing } from '@/theme/tokens'

import { InboxEmptyState } from './InboxEmptyState'
import { InboxToolbar, type InboxToolbarProps } from './InboxToolbar'
import { getMailboxName, type MailList } from './mailbox-model'
import { MailRow } from './MailRow'
import { MailSelectionBar } from './MailSelectionBar'

export interface InboxViewProps extends InboxToolbarProps {
  /** The line under the title that names the selected account. */
  accountLabel: ReactNode
  accountSwitcher?: ReactNode
  banner?: ReactNode
  list: MailList
  selection: Selection<MailSummary>
  /** The mail that is open beside the list. */
  openMailId?: string
  getMailTag?: (mail: MailSummary) => string | undefined
  onOpenMail: (mail: MailSummary) => void
  onTriage: (mails: MailSummary[], action: TriageAction) => void
  onEmptyFolder: (folder: Folder) => void
  onCopyAddress?: () => void
  onWrite: () => void
}

export function InboxView(props: InboxViewProps): ReactElement {
  const { accountLabel, accountSwitcher, banner, list, mailbox, selection, onTriage, onWrite } =
    props
  const { t } = useTranslation(['inbox', 'common'])
  const { t: translateMail } = useTranslation('mail')
  const mailboxName = mailbox
    ? getMailboxName(translateMail, mailbox)
    : translateMail('folders.inbox')
  const screenProps =
    selection.ids.size > 0
      ? {
          title: t('common:selectedCount', { count: selection.ids.size }),
          backIcon: 'close' as const,
          onBack: selection.clear,
          actions: (
            <Button
              label={t('common:selectAll')}
              onPress={selection.selectAll}
              size="small"
              variant="plain"
            />
          ),
          footer: <MailSelectionBar mails={selection.items} onTriage={onTriage} />,
        }
      : {
          title: props.search ? t('common:search') : mailboxName,
          subtitle: accountLabel,
          actions: accountSwitcher,
          floatingButton: !props.search && (
            <FloatingButton icon={PenLine} label={t('write')} onPress={onWrite} />
          ),
        }

  return (
    <Screen {...screenProps} toolbar={<InboxToolbar {...props} />}>
      {list.isOfflineSearch ? <Banner icon={CloudOff} message={t('searchOffline')} /> : banner}
      <MailListCard {...props} />
    </Screen>
  )
}

function MailListCard({
  list,
  mailbox,
  search,
  selection,
  openMailId,
  getMailTag,
  onOpenMail,
  onTriage,
  onEmptyFolder,
  onCopyAddress,
}: InboxViewProps): ReactElement {
  const isSelecting = selection.ids.size > 0
  const folder = mailbox?.folder
  const canEmpty =
    !search && list.mails.length > 0 && (folder?.role === 'trash' || folder?.role === 'spam')
  return (
    <PagedList
      empty={
        <InboxEmptyState
          onCopyAddress={onCopyAddress}
          role={mailbox?.role ?? 'inbox'}
          search={search}
        />
      }
      getKey={(mail) => mail.id}
      header={canEmpty && <EmptyFolderButton folder={folder} onPress={onEmptyFolder} />}
      items={list.mails}
      key={list.key}
      renderItem={(mail) => (
        <MailRow
          isSelected={isSelecting ? selection.ids.has(mail.id) : mail.id === openMailId}
          isSelecting={isSelecting}
          mail={mail}
          onLongPress={selection.toggle}
          onPress={isSelecting ? selection.toggle : onOpenMail}
          onTriage={onTriage}
          query={list.query}
          tag={getMailTag?.(mail)}
        />
      )}
      skeleton={{ leading: 'avatar', lineCount: 3 }}
      state={list.state}
      testID="mail-list"
    />
  )
}

function EmptyFolderButton({
  folder,
  onPress,
}: {
  folder: Folder
  onPress: (folder: Folder) => void
}): ReactElement {
  const { t } = useTranslation('mail')
  return (
    <>
      <Button
        color="danger"
        icon={Trash2}
        label={t('emptyFolder', { folder: getFolderName(t, folder) })}
        onPress={() => onPress(folder)}
        size="small"
        style={styles.emptyButton}
        variant="plain"
      />
      <Separator />
    </>
  )
}

const styles = StyleSheet.create({
  emptyButton: { marginVertical: spacing.xs },
})
