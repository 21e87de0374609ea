import { useQuery } from '@tanstack/react-query'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'

import type { MailAddress } from '@/api/generated'
import { suggestCorrespondentsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { showActionSheet } from '@/components/ui/dialogs'
import { i18n } from '@/i18n/i18n'
import { isValidAddress } from '@/lib/mail-address'

import {
  addRecipients,
  listRecipients,
  type RecipientField,
  type RecipientInput,
} from './composer-model'
import type { RecipientControls } from './RecipientEditor'
import {
  clampRecipient,
  deduplicateRecipients,
  formatRecipient,
  hasCompleteEntry,
} from './recipients'
import type { Draft } from './use-draft'

const MAX_SUGGESTION_COUNT = 5
const MAX_QUERY_LENGTH = 100

function useSuggestions({ recipientInput, composition }: Draft): MailAddress[] {
  const q = recipientInput?.text.trim().slice(0, MAX_QUERY_LENGTH) ?? ''
  const { data } = useQuery({
    ...suggestCorrespondentsOptions({ query: { q } }),
    enabled: q !== '',
    gcTime: 60_000,
    placeholderData: (previous) => previous,
  })
  // The previous answer stays visible while the next one loads, but only what still matches.
  const words = q.toLowerCase().split(/\s+/)
  const matches = (data?.items ?? []).filter((item) =>
    words.every((word) => formatRecipient(item).toLowerCase().includes(word)),
  )
  return deduplicateRecipients(matches, listRecipients(composition)).slice(0, MAX_SUGGESTION_COUNT)
}

export function useRecipientControls(draft: Draft): RecipientControls {
  const suggestions = useSuggestions(draft)

  function commitInput(): void {
    draft.updateContent(() => ({ composition: draft.getSnapshot(), recipientInput: null }))
  }

  function commitOtherField(field: string): void {
    draft.updateContent(({ recipientInput }) =>
      recipientInput?.field === field
        ? {}
        : { composition: draft.getSnapshot(), recipientInput: null },
    )
  }

  function changeInput(recipientInput: RecipientInput): void {
    commitOtherField(recipientInput.field)
    draft.updateContent(() => ({ recipientInput }))
    if (hasCompleteEntry(recipientInput.text)) commitInput()
  }

  function removeRecipient(field: RecipientField, recipient: MailAddress): void {
    draft.updateComposition((composition) => ({
      ...composition,
      [field]: composition[field].filter(({ address }) => address !== recipient.address),
    }))
  }

  function pressRecipient(
    field: RecipientField,
    recipient: MailAddress,
    focusInput: () => void,
  ): void {
    const editRecipient = (): void => {
      commitInput()
      removeRecipient(field, recipient)
      draft.updateContent(() => ({ recipientInput: { field, text: formatRecipient(recipient) } }))
      focusInput()
    }
    if (!isValidAddress(recipient.address)) return editRecipient()
    showActionSheet({
      title: recipient.address,
      actions: [
        { label: i18n.t('edit'), icon: Pencil, onPress: editRecipient },
        { label: i18n.t('remove'), icon: X, onPress: () => removeRecipient(field, recipient) },
      ],
    })
  }

  return {
    homeDomain: draft.homeDomain,
    input: draft.recipientInput,
    suggestions,
    onChangeInput: changeInput,
    onFocusField: commitOtherField,
    onSelectSuggestion: (field, recipient) =>
      draft.updateContent(({ composition }) => ({
        composition: addRecipients(composition, field, [clampRecipient(recipient)]),
        recipientInput: null,
      })),
    onPressRecipient: pressRecipient,
    onRemoveRecipient: removeRecipient,
  }
}
