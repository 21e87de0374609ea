import { defineFixtures, noop } from '@/lib/fixtures'

import { GroupMembersView, type GroupMembersViewProps } from './GroupMembersView'
import { sampleGroup } from './groups.fixtures'

const { createdAt } = sampleGroup

const props: GroupMembersViewProps = {
  group: sampleGroup,
  members: [
    { userId: 'user', phone: '+8613800138000', role: 'owner', joinedAt: createdAt },
    { userId: 'second', phone: '+8613900139000', role: 'member', joinedAt: createdAt },
    { userId: 'third', phone: '+8613700137000', role: 'member', joinedAt: createdAt },
  ],
  pendingMembers: [{ id: 'invitation', phone: '+8613600136000', createdAt }],
  userId: 'user',
  onBack: noop,
  onInvite: noop,
  onShareLink: noop,
  onResetLink: noop,
  onWithdraw: noop,
  onRemoveMember: noop,
  onRename: noop,
  onLeave: noop,
  onDelete: noop,
}

export const fixtures = defineFixtures(GroupMembersView, {
  owner: props,
  member: {
    ...props,
    group: { ...sampleGroup, role: 'member' },
    pendingMembers: [],
    userId: 'second',
  },
})
