import type { TFunction } from 'i18next'

import { foldText } from '@/lib/text-match'

export const helpTopics = {
  account: ['signIn', 'numberChange', 'devices', 'privacy', 'exportAndDelete'],
  mail: ['addAccount', 'sending', 'sharing', 'alerts', 'offline'],
  drive: ['storage', 'backup', 'vault', 'groups'],
  tools: ['recording', 'scan', 'ai', 'bills'],
} as const

export type HelpTopic = keyof typeof helpTopics
export type ArticleId = (typeof helpTopics)[HelpTopic][number]

export interface Article {
  id: ArticleId
  title: string
  /** One paragraph per line. A line that starts with a number and a period is a step. */
  body: string
}

export const articleIds: ArticleId[] = Object.values(helpTopics).flat()

/** Words of a question that say nothing about its subject. */
const STOP_WORD_PATTERN =
  /\b(?:[a-z]|an|and|are|can|do|does|for|how|in|is|it|my|of|on|the|to|what|where|why|with)\b|为什么|怎么办|怎么|如何|什么|[我的了吗]/g

const TITLE_WEIGHT = 3

export function getArticle(t: TFunction<'help'>, id: ArticleId): Article {
  return { id, title: t(`articles.${id}.title`), body: t(`articles.${id}.body`) }
}

/** Splits `query` into words. Chinese has no spaces, so it yields each pair of adjacent characters. */
export function listSearchTerms(query: string): string[] {
  const text = foldText(query).replace(STOP_WORD_PATTERN, ' ')
  const words = text.match(/[\u3400-\u9fff]+|[a-z\d]+/g) ?? []
  return words.flatMap((word) => {
    if (/^[a-z\d]/.test(word)) return word.replace(/(?<=\w{3})s$/, '')
    if (word.length === 1) return word
    return Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2))
  })
}

function countMatches(text: string, terms: string[]): number {
  const foldedText = foldText(text)
  return terms.filter((term) => foldedText.includes(term)).length
}

/** Returns the articles that contain at least half of `terms`, best match first. */
export function searchArticles(articles: Article[], terms: string[]): Article[] {
  return articles
    .map((article) => ({
      article,
      matchCount: countMatches(`${article.title}\n${article.body}`, terms),
      titleMatchCount: countMatches(article.title, terms),
    }))
    .filter(({ matchCount }) => matchCount >= terms.length / 2)
    .map(({ article, matchCount, titleMatchCount }) => ({
      article,
      score: matchCount + TITLE_WEIGHT * titleMatchCount,
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ article }) => article)
}

export function listParagraphs({ body }: Article): { stepNumber?: string; text: string }[] {
  return body.split('\n').map((line) => {
    const [, stepNumber, text = line] = /^(\d)\. (.*)$/.exec(line) ?? []
    return { stepNumber, text }
  })
}

/** Returns the paragraph of `article` that contains the most of `terms`. */
export function findExcerpt(article: Article, terms: string[]): string {
  const paragraphs = listParagraphs(article).map(({ text }) => text)
  return paragraphs.reduce((best, text) =>
    countMatches(text, terms) > countMatches(best, terms) ? text : best,
  )
}
