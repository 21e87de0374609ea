import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Card } from '@/components/ui/card'
import { HighlightedText } from '@/components/ui/highlighted-text'
import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'
import { NoResultsState } from '@/components/ui/states'
import { trimToFirstMatch } from '@/lib/text-match'
import { spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { ContactCard } from './ContactCard'
import {
  type ArticleId,
  articleIds,
  findExcerpt,
  getArticle,
  type HelpTopic,
  helpTopics,
  listSearchTerms,
  searchArticles,
} from './help-model'

export interface HelpViewProps {
  query: string
  onChangeQuery: (query: string) => void
  onOpenArticle: (id: ArticleId) => void
  onOpenChat: () => void
  onBack: () => void
}

function SearchResults({
  query,
  terms,
  onOpenArticle,
}: HelpViewProps & { terms: string[] }): ReactElement {
  const { t } = useTranslation('help')
  const styles = useStyles()
  const articles = searchArticles(
    articleIds.map((id) => getArticle(t, id)),
    terms,
  )
  const highlight = terms.join(' ')
  if (articles.length === 0) {
    return (
      <Card>
        <NoResultsState query={query} />
      </Card>
    )
  }
  return (
    <RowGroup>
      {articles.map((article) => (
        <Pressable
          key={article.id}
          onPress={() => onOpenArticle(article.id)}
          role="button"
          style={({ pressed }) => [styles.result, pressed && styles.pressed]}
        >
          <HighlightedText query={highlight} text={article.title} variant="label" />
          <HighlightedText
            color="textTertiary"
            numberOfLines={2}
            query={highlight}
            text={trimToFirstMatch(findExcerpt(article, terms), highlight)}
            variant="caption"
          />
        </Pressable>
      ))}
    </RowGroup>
  )
}

export function HelpView(props: HelpViewProps): ReactElement {
  const { query, onChangeQuery, onOpenArticle, onOpenChat, onBack } = props
  const { t } = useTranslation('help')
  const terms = listSearchTerms(query)
  return (
    <Screen
      isScrollable
      onBack={onBack}
      title={t('title')}
      toolbar={
        <SearchField
          maxLength={200}
          onChangeText={onChangeQuery}
          placeholder={t('search')}
          value={query}
        />
      }
    >
      {terms.length > 0 ? (
        <SearchResults {...props} terms={terms} />
      ) : (
        (Object.keys(helpTopics) as HelpTopic[]).map((topic) => (
          <RowGroup key={topic} title={t(`topics.${topic}`)}>
            {helpTopics[topic].map((id) => (
              <ListRow
                hasChevron
                key={id}
                onPress={() => onOpenArticle(id)}
                title={t(`articles.${id}.title`)}
              />
            ))}
          </RowGroup>
        ))
      )}
      <ContactCard onPress={onOpenChat} />
    </Screen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  result: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.inset },
}))
