import { type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { PagedList } from '@/components/ui/paged-list'
import { Text } from '@/components/ui/text'
import type { ListState } from '@/lib/list-state'
import { useFormatters } from '@/lib/use-formatters'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { arrangeByDay, type DayRow } from './backup-model'

const MIN_COLUMN_COUNT = 3
const TILE_WIDTH = 130
const SKELETON_ROW_COUNT = 4

interface PhotoGridProps<Item> {
  /** Newest first. */
  items: Item[]
  getTime: (item: Item) => string | number
  renderTile: (item: Item) => ReactElement
  state: ListState
  /** Scrolls with the tiles. */
  introduction?: ReactElement
  empty: ReactNode
}

function SkeletonGrid({ columnCount }: { columnCount: number }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Card isFilling>
      <View
        accessible
        aria-busy
        aria-label={t('loading')}
        role="progressbar"
        style={styles.skeleton}
      >
        {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
            <View style={styles.skeletonTile} />
          </View>
        ))}
      </View>
    </Card>
  )
}

/** Square tiles under one heading per day. */
export function PhotoGrid<Item extends { id: string }>(props: PhotoGridProps<Item>): ReactElement {
  const { items, getTime, renderTile, introduction } = props
  const { formatDay } = useFormatters()
  const styles = useStyles()
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(useWindowDimensions().width / TILE_WIDTH),
  )
  const rows = arrangeByDay(items, getTime, columnCount)

  function renderRow({ startsDay, items: rowItems }: DayRow<Item>): ReactElement {
    return (
      <View style={styles.row}>
        {startsDay && (
          <Text role="heading" style={styles.heading} variant="label">
            {formatDay(new Date(getTime(rowItems[0])).toISOString())}
          </Text>
        )}
        <View style={styles.tiles}>
          {rowItems.map((item, index) => (
            <View key={index} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
              {renderTile(item)}
            </View>
          ))}
        </View>
      </View>
    )
  }

  if (props.state.status === 'loading') return <SkeletonGrid columnCount={columnCount} />
  return (
    <PagedList<DayRow<Item> | ReactElement>
      empty={props.empty}
      getItemType={(row) => ('items' in row ? 'tiles' : 'introduction')}
      getKey={(row) => ('items' in row ? row.items[0].id : 'introduction')}
      items={introduction && rows.length > 0 ? [introduction, ...rows] : rows}
      renderItem={(row) => ('items' in row ? renderRow(row) : row)}
      separatorInset={null}
      state={props.state}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: spacing.md },
  heading: { paddingBottom: 6, paddingHorizontal: spacing.xs, paddingTop: spacing.lg },
  tiles: { flexDirection: 'row' },
  tile: { padding: 2 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  skeletonTile: { aspectRatio: 1, backgroundColor: colors.fill, borderRadius: radius.lg },
}))
