import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { ContactCard } from './ContactCard'
import { type ArticleId, getArticle, listParagraphs } from './help-model'

interface HelpArticleViewProps {
  articleId: ArticleId
  backIcon?: 'back' | 'close'
  onOpenChat: () => void
  onBack: () => void
}

export function HelpArticleView({
  articleId,
  backIcon,
  onOpenChat,
  onBack,
}: HelpArticleViewProps): ReactElement {
  const { t } = useTranslation('help')
  const styles = useStyles()
  const article = getArticle(t, articleId)
  return (
    <Screen backIcon={backIcon} isScrollable onBack={onBack}>
      <Card isPadded>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        {listParagraphs(article).map(({ stepNumber, text }) => (
          <View key={text} style={styles.paragraph}>
            {!!stepNumber && (
              <View style={styles.step}>
                <Text variant="mono">{stepNumber}</Text>
              </View>
            )}
            <Text selectable style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
      <ContactCard onPress={onOpenChat} />
    </Screen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  paragraph: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.md },
  step: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.full,
    justifyContent: 'center',
    minHeight: 24,
    minWidth: 24,
  },
  text: { flex: 1 },
}))
