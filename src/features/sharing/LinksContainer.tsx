import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ShareLink } from '@/api/generated'
import { listShareLinksInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen'
import { cursorPagination, joinPages } from '@/api/pagination'
import { getListState } from '@/lib/list-state'

import { LinkSheetContainer } from './LinkSheetContainer'
import { LinksView } from './LinksView'

export function LinksContainer(): ReactElement {
  const { t } = useTranslation('mail')
  const [openLink, setOpenLink] = useState<ShareLink>()
  const query = useInfiniteQuery({
    ...listShareLinksInfiniteOptions(),
    ...cursorPagination,
    select: joinPages,
  })
  return (
    <>
      <LinksView
        links={query.data ?? []}
        onBack={router.back}
        onOpen={setOpenLink}
        state={getListState(query)}
      />
      {openLink && (
        <LinkSheetContainer
          getLink={async () => ({ data: openLink })}
          onClose={() => setOpenLink(undefined)}
          title={openLink.title || t('noSubject')}
        />
      )}
    </>
  )
}
