import { i18n } from '@/i18n/i18n'

import { articleIds, getArticle, listSearchTerms, searchArticles } from './help-model'

function searchHelp(language: string, query: string) {
  const t = i18n.getFixedT(language, 'help')
  const articles = articleIds.map((id) => getArticle(t, id))
  return searchArticles(articles, listSearchTerms(query)).map(({ id }) => id)
}

it.each([
  ['en', 'How do I delete my account?', 'exportAndDelete'],
  ['en', 'forgot ＰＩＮ', 'vault'],
  ['en', 'lost phone', 'devices'],
  ['en', 'add Gmail', 'addAccount'],
  ['zh', '保险箱密码忘记了怎么办', 'vault'],
  ['zh', '收不到验证码', 'signIn'],
  ['zh', '如何注销账号', 'exportAndDelete'],
])('ranks the best %s article first for "%s"', (language, query, expected) => {
  expect(searchHelp(language, query)[0]).toBe(expected)
})

it('finds nothing for an unrelated query', () => {
  expect(searchHelp('en', 'weather')).toEqual([])
})
