import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Composition } from '@/api/generated'
import { Icon } from '@/components/ui/icon'
import { PressableScale } from '@/components/ui/pressable-scale'
import { Text } from '@/components/ui/text'
import { TextInput } from '@/components/ui/text-input'
import { minTouchSize, spacing } from '@/theme/tokens'

import { MAX_SUBJECT_LENGTH } from './composer-model'
import { HeaderField } from './HeaderField'
import { type RecipientControls, RecipientEditor } from './RecipientEditor'

export interface SenderControls {
  address: string
  /** The From row is always visible when there are several accounts. */
  hasAlternatives: boolean
  onPress: () => void
}

interface ComposerHeadersProps {
  composition: Composition
  recipients: RecipientControls
  sender: SenderControls
  autoFocus: boolean
  onChangeSubject: (subject: string) => void
  onSubmitSubject: () => void
}

export function ComposerHeaders({
  composition,
  recipients,
  sender,
  autoFocus,
  onChangeSubject,
  onSubmitSubject,
}: ComposerHeadersProps): ReactElement {
  const { t } = useTranslation('composer')
  const [isExpanded, setIsExpanded] = useState(composition.cc.length + composition.bcc.length > 0)
  const expandButton = (
    <PressableScale onPress={() => setIsExpanded(true)} style={styles.expandButton}>
      <Text color="textTertiary" maxFontSizeMultiplier={1.2} variant="secondary" weight="medium">
        {t('showCopyFields')}
      </Text>
    </PressableScale>
  )
  return (
    <>
      <RecipientEditor
        autoFocus={autoFocus}
        controls={recipients}
        field="to"
        recipients={composition.to}
        trailing={!isExpanded && expandButton}
      />
      {isExpanded && (
        <RecipientEditor controls={recipients} field="cc" recipients={composition.cc} />
      )}
      {isExpanded && (
        <RecipientEditor controls={recipients} field="bcc" recipients={composition.bcc} />
      )}
      {(isExpanded || sender.hasAlternatives) && (
        <HeaderField label={t('from')}>
          <PressableScale
            aria-label={t('fromAddress', { address: sender.address })}
            onPress={sender.onPress}
            style={styles.sender}
          >
            <Text isMonospace numberOfLines={1} style={styles.senderAddress} variant="caption">
              {sender.address}
            </Text>
            <Icon color="textTertiary" icon={ChevronsUpDown} size={14} />
          </PressableScale>
        </HeaderField>
      )}
      <HeaderField label={t('subject')}>
        <TextInput
          aria-label={t('subject')}
          enterKeyHint="next"
          maxLength={MAX_SUBJECT_LENGTH}
          onChangeText={onChangeSubject}
          onFocus={() => recipients.onFocusField('subject')}
          onSubmitEditing={onSubmitSubject}
          style={styles.subject}
          submitBehavior="submit"
          value={composition.subject}
          variant="label"
        />
      </HeaderField>
    </>
  )
}

const styles = StyleSheet.create({
  expandButton: {
    justifyContent: 'center',
    minHeight: minTouchSize,
    paddingHorizontal: spacing.md,
  },
  sender: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, minHeight: minTouchSize },
  senderAddress: { flexShrink: 1 },
  subject: { minHeight: minTouchSize },
})
