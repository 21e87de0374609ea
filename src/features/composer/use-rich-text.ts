import { type RefObject, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type {
  EnrichedTextInputInstance,
  OnChangeSelectionEvent,
  OnChangeStateEvent,
} from 'react-native-enriched-html'

import { promptText } from '@/components/ui/dialogs'

import { normalizeLinkUrl } from './body-html'

export type Format = 'bold' | 'italic' | 'underline' | 'unorderedList' | 'link'

/** Connects the formatting toolbar to the editor. */
export interface RichText {
  editorRef: RefObject<EnrichedTextInputInstance | null>
  formatState: OnChangeStateEvent | null
  setFormatState: (state: OnChangeStateEvent) => void
  setSelection: (selection: OnChangeSelectionEvent) => void
  toggleFormat: (format: Format) => void
}

export function useRichText(): RichText {
  const { t } = useTranslation('composer')
  const editorRef = useRef<EnrichedTextInputInstance>(null)
  const selectionRef = useRef<OnChangeSelectionEvent>({ start: 0, end: 0, text: '' })
  const [formatState, setFormatState] = useState<OnChangeStateEvent | null>(null)

  async function toggleLink(): Promise<void> {
    const { start, end, text } = selectionRef.current
    if (formatState?.link.isActive) {
      editorRef.current?.removeLink(start, end)
      return
    }
    const typedUrl = await promptText({
      title: t('link.title'),
      label: t('link.address'),
      keyboardType: 'url',
      confirmLabel: t('link.add'),
      validate: (value) => (normalizeLinkUrl(value) ? undefined : t('link.invalid')),
    })
    editorRef.current?.focus()
    const url = typedUrl && normalizeLinkUrl(typedUrl)
    if (url) editorRef.current?.setLink(start, end, text || typedUrl, url)
  }

  const toggles: Record<Format, () => void> = {
    bold: () => editorRef.current?.toggleBold(),
    italic: () => editorRef.current?.toggleItalic(),
    underline: () => editorRef.current?.toggleUnderline(),
    unorderedList: () => editorRef.current?.toggleUnorderedList(),
    link: () => void toggleLink(),
  }
  return {
    editorRef,
    formatState,
    setFormatState,
    setSelection: (selection) => {
      selectionRef.current = selection
    },
    toggleFormat: (format) => toggles[format](),
  }
}
