import type { Note } from '@/api/generated'

import type { NoteSummary } from './note-model'

const SNIPPET_LENGTH = 200

/** The fields of a row that this device knows better than the server. */
export type SummaryOverride = Pick<NoteSummary, 'id' | 'updatedAt'> & Partial<NoteSummary>

export function createSnippet(body: string): string {
  return body.trim().slice(0, SNIPPET_LENGTH).replace(/\s+/g, ' ')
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
