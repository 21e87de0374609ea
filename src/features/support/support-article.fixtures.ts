import { defineFixtures, noop } from '@/lib/fixtures'

import { HelpArticleView } from './HelpArticleView'

export const fixtures = defineFixtures(HelpArticleView, {
  steps: { articleId: 'addAccount', onOpenChat: noop, onBack: noop },
})
