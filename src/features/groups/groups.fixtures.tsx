import type { Group, GroupPreview } from '@/api/generated'
import { SampleSegments } from '@/features/drive/drive.fixtures'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { GroupListView, type GroupListViewProps } from './GroupListView'

const createdAt = getPastTime({ days: 12 })

export const sampleGroup: Group = {
  id: 'family',
  name: 'Family',
  ownerId: 'user',
  role: 'owner',
  memberCount: 3,
  createdAt,
}

export const samplePreview: GroupPreview = {
  id: 'hiking',
  name: 'Weekend hikes',
  ownerPhone: '+8613900139000',
  memberCount: 8,
  isMember: false,
}

const props: GroupListViewProps = {
  groups: [
    sampleGroup,
    {
      ...sampleGroup,
      id: 'launch',
      name: '第一季度新品发布项目组',
      role: 'member',
      memberCount: 14,
    },
  ],
  invitations: [{ id: 'invitation', group: samplePreview, createdAt }],
  listState: { status: 'ready' },
  segmentedControl: <SampleSegments value="groups" />,
  onOpen: noop,
  onCreate: noop,
  onAccept: noop,
  onDecline: noop,
}
const withoutGroups = { ...props, groups: [], invitations: [] }

export const fixtures = defineFixtures(
  GroupListView,
  {
    list: props,
    empty: withoutGroups,
    loading: { ...withoutGroups, listState: { status: 'loading' } },
    offline: { ...withoutGroups, listState: { status: 'offline' } },
  },
  { tab: 'drive' },
)
