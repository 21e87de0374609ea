import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { EnrichedTextInput } from 'react-native-enriched-html'

import { spacing, typography } from '@/theme/tokens'
import { useTheme } from '@/theme/use-theme'

import { fromEditorHtml, hasText, removeMarkup, toEditorHtml } from './body-html'
import type { RichText } from './use-rich-text'

interface BodyEditorProps {
  /** Read once. To replace the text, give the editor another key. */
  initialHtml: string
  autoFocus: boolean
  richText: RichText
  onChange: (bodyHtml: string) => void
  onFocus: () => void
}

export function BodyEditor({
  initialHtml,
  autoFocus,
  richText,
  onChange,
  onFocus,
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation('composer')
  const { colors } = useTheme()
  const { editorRef, setFormatState, setSelection } = richText
  const [defaultValue] = useState(() => toEditorHtml(initialHtml))
  const wasFocusedRef = useRef(false)

  // The editor also reports its empty state and then its initial content, normalised, which are not edits.
  // Focus alone cannot tell them apart: iOS applies `autoFocus` before the view can send its focus event.
  function handleChange(editorHtml: string): void {
    const hasNewText = hasText(editorHtml) && removeMarkup(editorHtml) !== removeMarkup(initialHtml)
    const isEdit = wasFocusedRef.current || hasNewText
    if (isEdit) onChange(fromEditorHtml(editorHtml))
    wasFocusedRef.current = isEdit
  }

  function handleFocus(): void {
    const startsAboveSignature = !wasFocusedRef.current && defaultValue.startsWith('<html><br>')
    wasFocusedRef.current = true
    if (startsAboveSignature) editorRef.current?.setSelection(0, 0)
    onFocus()
  }

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={() => editorRef.current?.focus()}
      style={styles.area}
      testID="composer-body"
    >
      <EnrichedTextInput
        accessibilityLabel={t('body')}
        autoFocus={autoFocus}
        cursorColor={colors.accentMail}
        defaultValue={defaultValue}
        htmlStyle={{
          a: { color: colors.accentMail },
          blockquote: { borderColor: colors.disabled, color: colors.textSecondary },
          ol: { markerColor: colors.textPrimary },
          ul: { bulletColor: colors.textPrimary, bulletSize: 5 },
        }}
        mentionIndicators={[]}
        onChangeHtml={({ nativeEvent }) => handleChange(nativeEvent.value)}
        onChangeSelection={({ nativeEvent }) => setSelection(nativeEvent)}
        onChangeState={({ nativeEvent }) => setFormatState(nativeEvent)}
        onFocus={handleFocus}
        placeholder={t('bodyPlaceholder')}
        placeholderTextColor={colors.textTertiary}
        ref={editorRef}
        scrollEnabled={false}
        style={{ ...typography.body, color: colors.textPrimary, minHeight: 120 }}
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, padding: spacing.lg },
})
