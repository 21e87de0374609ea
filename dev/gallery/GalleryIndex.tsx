import { type ReactElement, useState } from 'react'

import { ListRow } from '@/components/ui/list-row'
import { RowGroup } from '@/components/ui/row-group'
import { Screen } from '@/components/ui/screen'
import { SearchField } from '@/components/ui/search-field'

import { allFixtures } from './fixture-index'

export function GalleryIndex({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const [query, setQuery] = useState('')
  const fixtures = allFixtures.filter(({ id }) => id.toLowerCase().includes(query.toLowerCase()))
  const groupNames = [...new Set(fixtures.map(({ groupName }) => groupName))]
  return (
    <Screen
      isScrollable
      title="Gallery"
      toolbar={<SearchField onChangeText={setQuery} placeholder="Filter by name" value={query} />}
    >
      {groupNames.map((groupName) => (
        <RowGroup key={groupName} title={groupName}>
          {fixtures
            .filter((fixture) => fixture.groupName === groupName)
            .map(({ id, stateName }) => (
              <ListRow
                hasChevron
                key={id}
                onPress={() => onOpen(id)}
                testID={`link:${id}`}
                title={stateName}
              />
            ))}
        </RowGroup>
      ))}
    </Screen>
  )
}
