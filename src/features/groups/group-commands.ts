import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'

import { getErrorMessage } from '@/api/error-message'
import {
  acceptGroupInvitation,
  createGroup,
  deleteGroup,
  deleteGroupInvitation,
  type Group,
  type GroupMember,
  inviteGroupMember,
  removeGroupMember,
  renameGroup,
  resetGroupLink,
} from '@/api/generated'
import { invalidateTopic } from '@/api/query-client'
import { confirmAction, promptText } from '@/components/ui/dialogs'
import { showToast } from '@/components/ui/toast-store'
import { i18n } from '@/i18n/i18n'
import { formatPhoneNumber, parsePhoneNumber } from '@/lib/phone-number'

// Changes of access are never queued offline: the user must know at once whether they took effect.

const MAX_GROUP_NAME_LENGTH = 60

const t = i18n.getFixedT(null, 'groups')

/** Resolves to the user's words for a failure, or to undefined once the groups are refetched. */
async function submitChange(request: Promise<unknown>): Promise<string | undefined> {
  try {
    await request
  } catch (error) {
    return getErrorMessage(error, 'groups')
  }
  await invalidateTopic('groups')
  return undefined
}

/** Reports a failure in a toast, and resolves to whether the change was made. */
export async function applyChange(request: Promise<unknown>): Promise<boolean> {
  const message = await submitChange(request)
  if (message) showToast({ message })
  return message === undefined
}

export function openGroup(groupId: string): void {
  router.push(`/groups/${groupId}`)
}

export function returnToGroupList(): void {
  router.dismissTo({ pathname: '/drive', params: { segment: 'groups' } })
}

export async function promptNewGroup(): Promise<void> {
  const id = randomUUID()
  const createdName = await promptText({
    title: t('newGroup'),
    label: t('groupName'),
    confirmLabel: i18n.t('create'),
    maxLength: MAX_GROUP_NAME_LENGTH,
    onSubmit: (name) => submitChange(createGroup({ body: { id, name } })),
  })
  if (createdName) openGroup(id)
}

export async function promptGroupName({ id, name: currentName }: Group): Promise<void> {
  await promptText({
    title: t('rename'),
    label: t('groupName'),
    confirmLabel: i18n.t('save'),
    initialValue: currentName,
    maxLength: MAX_GROUP_NAME_LENGTH,
    onSubmit: (name) => submitChange(renameGroup({ path: { id }, body: { name } })),
  })
}

export async function promptInvitation({ id }: Group): Promise<void> {
  await promptText({
    title: t('invite.byPhone'),
    message: t('invite.byPhoneMessage'),
    label: t('invite.phone'),
    confirmLabel: t('invite.action'),
    keyboardType: 'phone-pad',
    onSubmit: async (text) => {
      const phone = parsePhoneNumber(text)
      if (!phone) return t('errors.invalidPhone')
      return submitChange(inviteGroupMember({ path: { id }, body: { phone } }))
    },
  })
}

export async function acceptInvitation(invitationId: string): Promise<void> {
  await applyChange(acceptGroupInvitation({ path: { id: invitationId } }))
}

/** Declines an invitation, or withdraws it as the owner. */
export async function deleteInvitation(invitationId: string): Promise<void> {
  await applyChange(deleteGroupInvitation({ path: { id: invitationId } }))
}

export async function confirmLinkReset({ id }: Group): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('invite.resetTitle'),
    message: t('invite.resetMessage'),
    confirmLabel: t('invite.resetLink'),
    isDestructive: true,
  })
  if (isConfirmed && (await applyChange(resetGroupLink({ path: { id } })))) {
    showToast({ message: t('invite.linkWasReset') })
  }
}

export async function confirmMemberRemoval(
  { id }: Group,
  { userId, phone }: GroupMember,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('remove.title', { phone: formatPhoneNumber(phone) }),
    message: t('remove.message'),
    confirmLabel: i18n.t('remove'),
    isDestructive: true,
  })
  if (isConfirmed) await applyChange(removeGroupMember({ path: { id, userId } }))
}

export async function confirmLeaving({ id, name }: Group, userId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('leave.title', { name }),
    message: t('leave.message'),
    confirmLabel: t('leave.confirm'),
    isDestructive: true,
  })
  if (isConfirmed)
    await applyChange(removeGroupMember({ path: { id, userId } }).then(returnToGroupList))
}

export async function confirmGroupDeletion({ id, name }: Group): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('delete.title', { name }),
    message: t('delete.message'),
    confirmLabel: i18n.t('delete'),
    isDestructive: true,
  })
  if (isConfirmed) await applyChange(deleteGroup({ path: { id } }).then(returnToGroupList))
}
