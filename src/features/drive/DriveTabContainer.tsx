import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SegmentedControl } from '@/components/ui/segmented-control'
import { LIST_PANE_WIDTH, useIsWide } from '@/components/ui/split-view'
import { BackupContainer } from '@/features/backup/BackupContainer'
import { GroupListContainer } from '@/features/groups/GroupListContainer'
import { VaultContainer } from '@/features/vault/VaultContainer'
import { spacing } from '@/theme/tokens'

import { FileBrowserContainer } from './FileBrowserContainer'

/** Each container draws the whole screen, with `segmentedControl` as its toolbar. */
const segments = [
  { value: 'files', labelKey: 'drive:segments.files', Container: FileBrowserContainer },
  { value: 'vault', labelKey: 'drive:segments.vault', Container: VaultContainer },
  { value: 'groups', labelKey: 'drive:segments.groups', Container: GroupListContainer },
  { value: 'backup', labelKey: 'drive:segments.backup', Container: BackupContainer },
] as const

/** The route's `segment` parameter lets other screens link to a segment. */
export function DriveTabContainer(): ReactElement {
  const { t } = useTranslation(['drive'])
  const isWide = useIsWide()
  const { segment } = useLocalSearchParams<{ segment?: string }>()
  const { value, Container } = segments.find((item) => item.value === segment) ?? segments[0]
  const segmentedControl = (
    <View style={isWide && styles.wideControl}>
      <SegmentedControl
        onChange={(nextSegment) => router.setParams({ segment: nextSegment })}
        options={segments.map((item) => ({ value: item.value, label: t(item.labelKey) }))}
        value={value}
      />
    </View>
  )
  return <Container segmentedControl={segmentedControl} />
}

const styles = StyleSheet.create({
  // Only some segments have a list pane; one width for all keeps the control under the finger.
  wideControl: { width: LIST_PANE_WIDTH - 2 * spacing.lg },
})
