import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Forward from 'lucide-react-native/icons/forward'
import MailX from 'lucide-react-native/icons/mail-x'
import Reply from 'lucide-react-native/icons/reply'
import ReplyAll from 'lucide-react-native/icons/reply-all'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { Attachment, ComposeMode, Mail, MailSummary, TriageAction } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { showActionSheet } from '@/components/ui/dialogs'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { SkeletonRows } from '@/components/ui/skeleton-rows'
import { EmptyState, ErrorState } from '@/components/ui/states'
import {
  getDeleteAction,
  getReadAction,
  getStarAction,
  listFilingActions,
} from '@/features/mail/triage-model'
import { useTriageControl } from '@/features/mail/use-triage-control'
import type { ListState } from '@/lib/list-state'
import { spacing } from '@/theme/tokens'

import { AttachmentList } from './AttachmentList'
import { ConversationList } from './ConversationList'
import { MailBody } from './MailBody'
import { MailHeader } from './MailHeader'
import { canReplyAll } from './reader-model'

export interface ReaderViewProps {
  status: ListState['status'] | 'missing'
  /** The list row's fields, which fill the header while `mail` is not loaded. */
  summary: MailSummary | undefined
  mail: Mail | undefined
  /** The other mails of the conversation, oldest first. */
  conversation: MailSummary[]
  ownAddress: string | undefined
  /** Shown above the body. */
  panel?: ReactNode
  /** Shown in the footer after Reply. */
  replyAction?: ReactNode
  /** Shown at the end of the footer. */
  shareAction?: ReactNode
  /** Shown beside the number of attachments. */
  attachmentAction?: ReactNode
  /** Undefined beside the list, where there is nothing to go back to. */
  onBack: (() => void) | undefined
  onRetry: () => void
  onTriage: (action: TriageAction) => void
  onCompose: (mode: ComposeMode) => void
  onOpenLink: (url: string) => void
  onOpenAttachment: (attachment: Attachment) => void
  onOpenMail: (mailId: string) => void
}

export function ReaderView(props: ReaderViewProps): ReactElement {
  const { mail, ownAddress, onBack, onTriage } = props
  const summary = mail ?? props.summary
  return (
    <Screen
      actions={summary && <HeaderActions {...props} summary={summary} />}
      footer={mail && !mail.draft && <ReaderFooter {...props} mail={mail} />}
      onBack={onBack}
    >
      {summary && <FolderBanner folder={summary.folder} onTriage={onTriage} />}
      <Card isFilling>
        <ScrollView contentContainerStyle={styles.content}>
          {summary && (
            <MailHeader
              mail={summary}
              onToggleStar={() => onTriage(getStarAction([summary]))}
              ownAddress={ownAddress}
            />
          )}
          {mail ? <MailContent {...props} mail={mail} /> : <MissingContent {...props} />}
        </ScrollView>
      </Card>
    </Screen>
  )
}

function HeaderActions({
  summary,
  mail,
  ownAddress,
  onTriage,
  onCompose,
}: ReaderViewProps & { summary: MailSummary }): ReactElement {
  const { t } = useTranslation(['reader', 'common'])
  const getControl = useTriageControl(onTriage)
  const replyAllAction = {
    icon: ReplyAll,
    label: t('replyAll'),
    onPress: () => onCompose('replyAll'),
  }
  const moreActions = [
    ...(mail && !mail.draft && canReplyAll(mail, ownAddress) ? [replyAllAction] : []),
    ...listFilingActions([summary]).map(getControl),
  ]
  return (
    <>
      <IconButton {...getControl(getReadAction([summary]))} />
      <IconButton {...getControl(getDeleteAction([summary]))} />
      {moreActions.length > 0 && (
        <IconButton
          icon={Ellipsis}
          label={t('common:more')}
          onPress={() => showActionSheet({ actions: moreActions })}
        />
      )}
    </>
  )
}

function FolderBanner({
  folder,
  onTriage,
}: Pick<MailSummary, 'folder'> & Pick<ReaderViewProps, 'onTriage'>): ReactElement | null {
  const { t } = useTranslation('reader')
  const getControl = useTriageControl(onTriage)
  if (folder === 'spam') return <Banner action={getControl('notSpam')} message={t('inSpam')} />
  if (folder === 'trash')
    return <Banner action={getControl('restore')} message={t('inTrash')} tone="info" />
  return null
}

function MailContent({
  mail,
  conversation,
  panel,
  attachmentAction,
  onOpenLink,
  onOpenAttachment,
  onOpenMail,
}: ReaderViewProps & { mail: Mail }): ReactElement {
  return (
    <>
      {panel}
      <MailBody mail={mail} onOpenLink={onOpenLink} />
      {mail.attachments.length > 0 && (
        <AttachmentList
          action={attachmentAction}
          attachments={mail.attachments}
          onOpen={onOpenAttachment}
        />
      )}
      {conversation.length > 0 && <ConversationList mails={conversation} onOpen={onOpenMail} />}
    </>
  )
}

function MissingContent({ status, onRetry }: ReaderViewProps): ReactElement {
  const { t } = useTranslation('reader')
  switch (status) {
    case 'missing':
      return <EmptyState icon={MailX} message={t('missingMessage')} title={t('missingTitle')} />
    case 'offline':
      return <ErrorState isOffline message={t('offline')} />
    case 'error':
      return <ErrorState onRetry={onRetry} />
    default:
      return (
        <View style={styles.skeleton}>
          <SkeletonRows leading="none" lineCount={3} rowCount={3} />
        </View>
      )
  }
}

function ReaderFooter({
  mail,
  ownAddress,
  replyAction,
  shareAction,
  onCompose,
}: ReaderViewProps & { mail: Mail }): ReactElement {
  const { t } = useTranslation('reader')
  return (
    <View style={styles.footer}>
      <Button
        icon={Reply}
        label={t('reply')}
        onPress={() => onCompose('reply')}
        style={styles.reply}
      />
      {replyAction ??
        (canReplyAll(mail, ownAddress) && (
          <IconButton
            icon={ReplyAll}
            label={t('replyAll')}
            onPress={() => onCompose('replyAll')}
            variant="filled"
          />
        ))}
      <IconButton
        icon={Forward}
        label={t('forward')}
        onPress={() => onCompose('forward')}
        variant="filled"
      />
      {shareAction}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  skeleton: { marginHorizontal: -spacing.lg },
  footer: {
    alignItems: 'center',
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: 480,
    width: '100%',
  },
  reply: { flexGrow: 1, flexShrink: 1 },
})
