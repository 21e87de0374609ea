import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactElement, type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, type TextInput as NativeTextInput, View } from 'react-native'

import type { MailAddress } from '@/api/generated'
import { Avatar } from '@/components/ui/avatar'
import { Chip } from '@/components/ui/chip'
import { ListRow } from '@/components/ui/list-row'
import { TextInput } from '@/components/ui/text-input'
import { getDisplayName } from '@/features/mail/mail-labels'
import { isValidAddress } from '@/lib/mail-address'

import type { RecipientField, RecipientInput } from './composer-model'
import { HeaderField } from './HeaderField'
import { formatRecipient, getRecipientLabel } from './recipients'

export interface RecipientControls {
  homeDomain: string
  input: RecipientInput | null
  suggestions: MailAddress[]
  onChangeInput: (input: RecipientInput) => void
  /** Turns the text of the other recipient fields into chips. */
  onFocusField: (field: RecipientField | 'subject' | 'body') => void
  onSelectSuggestion: (field: RecipientField, recipient: MailAddress) => void
  onPressRecipient: (field: RecipientField, recipient: MailAddress, focusInput: () => void) => void
  onRemoveRecipient: (field: RecipientField, recipient: MailAddress) => void
}

interface RecipientEditorProps {
  field: RecipientField
  recipients: MailAddress[]
  controls: RecipientControls
  autoFocus?: boolean
  trailing?: ReactNode
}

export function RecipientEditor({
  field,
  recipients,
  controls,
  autoFocus,
  trailing,
}: RecipientEditorProps): ReactElement {
  const { t } = useTranslation('composer')
  const inputRef = useRef<NativeTextInput>(null)
  const focusInput = (): void => inputRef.current?.focus()
  const text = controls.input?.field === field ? controls.input.text : ''
  const hasInvalidRecipient = recipients.some(({ address }) => !isValidAddress(address))
  const lastRecipient = recipients.at(-1)

  return (
    <>
      <HeaderField
        error={hasInvalidRecipient ? t('invalidRecipientHint') : undefined}
        label={t(field)}
        trailing={trailing}
      >
        <Pressable accessible={false} focusable={false} onPress={focusInput} style={styles.chips}>
          {recipients.map((recipient) => (
            <RecipientChip
              homeDomain={controls.homeDomain}
              key={recipient.address}
              onPress={() => controls.onPressRecipient(field, recipient, focusInput)}
              recipient={recipient}
            />
          ))}
          <View style={[styles.inputSlot, text !== '' && styles.activeInputSlot]}>
            <TextInput
              aria-label={t(field)}
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus={autoFocus}
              inputMode="email"
              // A single-line input would drop the line breaks of a pasted list.
              multiline
              numberOfLines={1}
              onChangeText={(changedText) => controls.onChangeInput({ field, text: changedText })}
              onFocus={() => controls.onFocusField(field)}
              onKeyPress={({ nativeEvent }) => {
                if (nativeEvent.key === 'Backspace' && text === '' && lastRecipient) {
                  controls.onRemoveRecipient(field, lastRecipient)
                }
              }}
              placeholder={field === 'to' && !lastRecipient ? t('recipientPlaceholder') : undefined}
              ref={inputRef}
              style={styles.input}
              value={text}
            />
          </View>
        </Pressable>
      </HeaderField>
      {text !== '' &&
        controls.suggestions.map((suggestion) => (
          <ListRow
            key={suggestion.address}
            leading={<Avatar name={getDisplayName(suggestion)} size={32} />}
            onPress={() => controls.onSelectSuggestion(field, suggestion)}
            subtitle={suggestion.name && suggestion.address}
            title={getDisplayName(suggestion)}
            titleLineCount={1}
          />
        ))}
    </>
  )
}

interface RecipientChipProps {
  recipient: MailAddress
  homeDomain: string
  onPress: () => void
}

function RecipientChip({ recipient, homeDomain, onPress }: RecipientChipProps): ReactElement {
  const { t } = useTranslation('composer')
  const isValid = isValidAddress(recipient.address)
  const description = formatRecipient(recipient)
  return (
    <Chip
      accessibilityLabel={
        isValid ? description : t('invalidRecipientLabel', { recipient: description })
      }
      icon={isValid ? undefined : CircleAlert}
      isInvalid={!isValid}
      label={getRecipientLabel(recipient, homeDomain)}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  chips: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: 6,
  },
  // The margin offsets the basis and the gap, so that an empty input never starts a line of its own.
  inputSlot: {
    flexBasis: 2,
    flexGrow: 1,
    marginRight: -8,
    justifyContent: 'center',
    minHeight: 32,
  },
  activeInputSlot: { flexBasis: 96, flexShrink: 1 },
  input: { fontSize: 15 },
})
