import { router } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SplitView, useIsWide } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'

import type { ArticleId } from './help-model'
import { HelpArticleView } from './HelpArticleView'
import { HelpView } from './HelpView'

function openChat(): void {
  router.navigate('/support')
}

export function HelpContainer(): ReactElement {
  const { t } = useTranslation('help')
  const isWide = useIsWide()
  const [query, setQuery] = useState('')
  const [articleId, setArticleId] = useState<ArticleId>()
  return (
    <SplitView
      detail={
        articleId && (
          <HelpArticleView
            articleId={articleId}
            backIcon="close"
            key={articleId}
            onBack={() => setArticleId(undefined)}
            onOpenChat={openChat}
          />
        )
      }
      list={
        <HelpView
          onBack={router.back}
          onChangeQuery={setQuery}
          onOpenArticle={isWide ? setArticleId : (id) => router.push(`/help/${id}`)}
          onOpenChat={openChat}
          query={query}
        />
      }
      placeholder={<EmptyState icon={LifeBuoy} title={t('noSelection')} />}
    />
  )
}
