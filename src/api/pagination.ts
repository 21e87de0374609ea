import type { InfiniteData } from '@tanstack/react-query'

interface Page<Item> {
  items: Item[]
  nextCursor?: string
}

/** Spread after the generated options of an infinite query. */
export const cursorPagination = {
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
}

/** The `select` of an infinite query whose data is its items. */
export function joinPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items)
}
