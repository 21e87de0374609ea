import MessageCircle from 'lucide-react-native/icons/message-circle'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'

import type { Composition } from '@/api/generated'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { minTouchSize, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { type AttachmentItem, AttachmentRow } from './AttachmentRow'
import { BodyEditor } from './BodyEditor'
import { ComposerHeaders, type SenderControls } from './ComposerHeaders'
import { ComposerToolbar } from './ComposerToolbar'
import { QuotedOriginal } from './QuotedOriginal'
import type { RecipientControls } from './RecipientEditor'
import { useRichText } from './use-rich-text'

export type SaveState = 'unsaved' | 'savedLocally' | 'saved'

export interface AttachmentControls {
  items: AttachmentItem[]
  onAdd: () => void
  onTakePhoto: () => void
  onRetry: (attachmentId: string) => void
  onRemove: (attachmentId: string) => void
}

export interface ComposerViewProps {
  composition: Composition
  /** Changes when `bodyHtml` is replaced from outside the editor. */
  bodyRevision: number
  saveState: SaveState
  originalSnippet?: string
  errorMessage?: string
  isSharing: boolean
  recipients: RecipientControls
  sender: SenderControls
  attachments: AttachmentControls
  /** Shown at the bottom of the card, above the toolbar. */
  panel?: ReactNode
  /** The last button of the toolbar. */
  toolbarButton?: ReactNode
  onChange: (changes: Partial<Composition>) => void
  onSend: () => void
  onSendViaMessenger: () => void
  onClose: () => void
}

export function ComposerView(props: ComposerViewProps): ReactElement {
  const { composition, saveState, errorMessage, attachments, panel, onChange } = props
  const { t } = useTranslation('composer')
  const richText = useRichText()
  const [startsInBody] = useState(composition.to.length > 0)
  const scrollRef = useRef<ScrollView>(null)
  const attachmentCountRef = useRef(attachments.items.length)

  function revealNewAttachment(): void {
    if (attachments.items.length > attachmentCountRef.current) scrollRef.current?.scrollToEnd()
    attachmentCountRef.current = attachments.items.length
  }

  return (
    <Screen
      actions={<SendActions {...props} />}
      backIcon="close"
      footer={
        <ComposerToolbar
          onAttach={attachments.onAdd}
          onTakePhoto={attachments.onTakePhoto}
          richText={richText}
          trailing={props.toolbarButton}
        />
      }
      onBack={props.onClose}
      subtitle={saveState === 'unsaved' ? undefined : t(saveState)}
      title={t(`titles.${composition.original?.mode ?? 'new'}`)}
    >
      {!!errorMessage && <Banner message={errorMessage} tone="error" />}
      <Card isFilling>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealNewAttachment}
          ref={scrollRef}
        >
          <ComposerHeaders
            autoFocus={!startsInBody}
            composition={composition}
            onChangeSubject={(subject) => onChange({ subject })}
            onSubmitSubject={() => richText.editorRef.current?.focus()}
            recipients={props.recipients}
            sender={props.sender}
          />
          <BodyEditor
            autoFocus={startsInBody && props.bodyRevision === 0}
            initialHtml={composition.bodyHtml}
            key={props.bodyRevision}
            onChange={(bodyHtml) => onChange({ bodyHtml })}
            onFocus={() => props.recipients.onFocusField('body')}
            richText={richText}
          />
          <AttachmentsAndQuote {...props} />
        </ScrollView>
        {!!panel && <View style={styles.panel}>{panel}</View>}
      </Card>
    </Screen>
  )
}

function SendActions({ isSharing, onSend, onSendViaMessenger }: ComposerViewProps): ReactElement {
  const { t } = useTranslation('composer')
  const { colors } = useTheme()
  return (
    <>
      {isSharing ? (
        <ActivityIndicator
          aria-label={t('messenger.creatingLink')}
          color={colors.textTertiary}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={MessageCircle}
          label={t('messenger.action')}
          onPress={onSendViaMessenger}
        />
      )}
      <Button
        disabled={isSharing}
        icon={SendHorizontal}
        label={t('send')}
        onPress={onSend}
        size="small"
        style={styles.send}
      />
    </>
  )
}

function AttachmentsAndQuote({
  composition: { original },
  originalSnippet,
  attachments,
  onChange,
}: ComposerViewProps): ReactElement {
  return (
    <View style={styles.attachmentsAndQuote}>
      {attachments.items.map((attachment) => (
        <AttachmentRow
          attachment={attachment}
          key={attachment.id}
          onRemove={() => attachments.onRemove(attachment.id)}
          onRetry={() => attachments.onRetry(attachment.id)}
        />
      ))}
      {original && (
        <QuotedOriginal
          onChange={(changed) => onChange({ original: changed })}
          original={original}
          snippet={originalSnippet}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  attachmentsAndQuote: { gap: 6, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  panel: { padding: spacing.sm },
  spinner: { width: minTouchSize },
  send: { marginLeft: spacing.xs, marginRight: spacing.sm },
})
