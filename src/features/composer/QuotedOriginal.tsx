import TextQuote from 'lucide-react-native/icons/text-quote'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { OriginalReference } from '@/api/generated'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

interface QuotedOriginalProps {
  original: OriginalReference
  snippet?: string
  onChange: (original: OriginalReference) => void
}

/** Stands for the quote, which the server adds in full below the sender's text. */
export function QuotedOriginal({ original, snippet, onChange }: QuotedOriginalProps): ReactElement {
  const { t } = useTranslation('composer')
  const styles = useStyles()
  const toggleQuote = (): void => onChange({ ...original, isQuoted: !original.isQuoted })
  if (!original.isQuoted) {
    return (
      <Button
        icon={TextQuote}
        label={t('quote.include')}
        onPress={toggleQuote}
        size="small"
        style={styles.include}
        variant="secondary"
      />
    )
  }
  return (
    <View style={styles.quote}>
      <View style={styles.texts}>
        <Text color="textTertiary" numberOfLines={6} variant="caption">
          {original.quoteHeader}
        </Text>
        {!!snippet && (
          <Text color="textSecondary" numberOfLines={4} variant="secondary">
            {snippet}
          </Text>
        )}
      </View>
      <IconButton
        color="textSecondary"
        icon={X}
        label={t('quote.remove')}
        onPress={toggleQuote}
        size={18}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  include: { alignSelf: 'flex-start' },
  quote: {
    borderLeftColor: colors.disabled,
    borderLeftWidth: 2,
    flexDirection: 'row',
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
}))
