import { Redirect, router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { articleIds } from './help-model'
import { HelpArticleView } from './HelpArticleView'

export function HelpArticleContainer(): ReactElement {
  const params = useLocalSearchParams<{ articleId: string }>()
  const articleId = articleIds.find((id) => id === params.articleId)
  if (!articleId) return <Redirect href="/help" />
  return (
    <HelpArticleView
      articleId={articleId}
      onBack={router.back}
      onOpenChat={() => router.navigate('/support')}
    />
  )
}
