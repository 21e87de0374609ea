import { defineFixtures, noop } from '@/lib/fixtures'

import { HelpView, type HelpViewProps } from './HelpView'

const props: HelpViewProps = {
  query: '',
  onChangeQuery: noop,
  onOpenArticle: noop,
  onOpenChat: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(HelpView, {
  topics: props,
  results: { ...props, query: 'PIN' },
  noResults: { ...props, query: 'weather' },
})
