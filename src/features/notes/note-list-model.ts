import type { Note, NotePage } from '@/api/generated'

import type { NoteSummary } from './note-model'

const SNIPPET_LENGTH = 200

/** The fields of a row that this device knows better than the server. */
export type SummaryOverride = Pick<NoteSummary, 'id' | 'updatedAt'> & Partial<NoteSummary>

export function createSnippet(body: string): string {
  return body.trim().slice(0, SNIPPET_LENGTH).replace(/\s+/g, ' ')
}

/** Moves the row of `note` to the start of `pages`, or adds it there. */
export function putListItem(pages: NotePage[], note: Note): NotePage[] {
  const { id, title, body, conflictOfId, createdAt, updatedAt } = note
  const previousItem = pages.flatMap(({ items }) => items).find((item) => item.id === id)
  // The snippet of a recording without a body is from its transcript.
  const keptSnippet = previousItem?.recording ? previousItem.snippet : ''
  const snippet = createSnippet(body) || keptSnippet
  const newItem = { conflictOfId, createdAt, ...previousItem, id, title, snippet, updatedAt }
  return pages.map((page, index) => {
    const otherItems = page.items.filter((item) => item.id !== id)
    return { ...page, items: index === 0 ? [newItem, ...otherItems] : otherItems }
  })
}

/** Applies `overrides` in order, adds the notes that the server lacks, and sorts by latest change. */
export function mergeSummaries(items: NoteSummary[], overrides: SummaryOverride[]): NoteSummary[] {
  const summaries = new Map(items.map((item) => [item.id, item]))
  for (const override of overrides) {
    summaries.set(override.id, {
      title: '',
      snippet: '',
      ...summaries.get(override.id),
      ...override,
    })
  }
  return [...summaries.values()].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
}

export function getSearchableText({ title, body, summary, speakers, segments }: Note): string {
  const spokenTexts = [...speakers.map(({ name }) => name), ...segments.map(({ text }) => text)]
  return [title, body, summary, ...spokenTexts].join('\n')
}
