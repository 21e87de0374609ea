import type { ReactElement } from 'react'
import { Text as NativeText } from 'react-native'

import { splitByMatches } from '@/lib/text-match'
import { createThemedStyles } from '@/theme/use-theme'

import { Text, type TextProps } from './text'

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string
  query?: string
}

export function HighlightedText({ text, query, ...props }: HighlightedTextProps): ReactElement {
  const styles = useStyles()
  if (!query) return <Text {...props}>{text}</Text>

  return (
    <Text {...props}>
      {splitByMatches(text, query).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  )
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.highlight, color: colors.textPrimary },
}))
