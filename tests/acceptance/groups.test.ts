import { screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import {
  createGroup,
  getGroup,
  type Group,
  inviteGroupMember,
  joinGroup,
  listGroupInvitations,
  listGroups,
  removeGroupMember,
  resetGroupLink,
} from '@/api/generated'
import { useInvitationLinkStore } from '@/features/groups/invitation-link-store'

import { useDeviceState } from '../../dev/stand-ins/device-state'
import { createPhoneNumber, type TestUser } from '../support/test-server'
import { launchApp, launchSignedIn, restartApp, server } from './support/app'
import { chooseFileAction, storeFile, uploadFromFiles, waitForServerFiles } from './support/drive'
import { pressButton, typeText, waitUntilShown } from './support/screen'

async function createFamilyGroup() {
  const owner = await server.createUser()
  const { data: group } = await createGroup({ client: owner.client, body: { name: 'Family' } })
  await storeFile(owner, 'Recipes.txt', { groupId: group.id })
  return { owner, group }
}

async function addMember({ inviteCode = '' }: Group) {
  const member = await server.createUser()
  await joinGroup({ client: member.client, path: { code: inviteCode } })
  return member
}

function waitForMemberCount({ client }: TestUser, { id }: Group, expectedCount: number) {
  return waitFor(async () =>
    expect((await getGroup({ client, path: { id } })).data.members).toHaveLength(expectedCount),
  )
}

afterEach(() => useInvitationLinkStore.setState({ code: null }))

it('creates a group and uploads a file into it', async () => {
  const user = await launchSignedIn({ location: '/drive?segment=groups' })

  await pressButton('Create a group')
  await typeText('Group name', 'Family')
  await pressButton('Create')
  await uploadFromFiles([{ name: 'Recipes.txt', mime: 'text/plain', content: 'Dumplings' }])

  const [group] = (await listGroups({ client: user.client })).data.items
  await waitForServerFiles(user, ['Recipes.txt'], { groupId: group?.id })
})

it('invites a number that signs up later', async () => {
  const { owner, group } = await createFamilyGroup()
  const phone = createPhoneNumber()
  await launchSignedIn({ user: owner, location: `/groups/${group.id}/members` })

  await pressButton('Invite by phone number')
  await typeText('Phone number', `${phone.slice(3, 6)} ${phone.slice(6)}`)
  await pressButton('Invite')
  await waitUntilShown('Invited')

  const { client } = await server.createUser({ phone })
  expect((await listGroupInvitations({ client })).data.items).toMatchObject([
    { group: { name: 'Family' } },
  ])
})

it('accepts an invitation that arrives while the list is open', async () => {
  const { owner, group } = await createFamilyGroup()
  const { phone } = await launchSignedIn({ location: '/drive?segment=groups' })
  await inviteGroupMember({ client: owner.client, path: { id: group.id }, body: { phone } })

  await pressButton('Accept the invitation to Family')

  await waitForMemberCount(owner, group, 2)
})

it('joins through a link that opens the running app', async () => {
  const { group } = await createFamilyGroup()
  await launchSignedIn()

  router.push(`/join/${group.inviteCode}`)
  await pressButton('Accept')

  await waitUntilShown('Recipes.txt')
})

it('keeps an invitation link through a restart and sign-in', async () => {
  const { group } = await createFamilyGroup()
  const phone = createPhoneNumber()
  useDeviceState.setState({ simPhone: phone })
  await launchApp(`/join/${group.inviteCode}`)
  await screen.findByRole('button', { name: 'One-tap sign-in' })
  await restartApp()

  await pressButton('One-tap sign-in')
  await pressButton('Accept')

  await waitUntilShown('Recipes.txt')
})

it('explains a link that the owner has reset', async () => {
  const { owner, group } = await createFamilyGroup()
  await resetGroupLink({ client: owner.client, path: { id: group.id } })

  await launchSignedIn({ location: `/join/${group.inviteCode}` })

  await waitUntilShown('This link no longer works')
})

it('offers a member no way to delete a file of someone else', async () => {
  const { group } = await createFamilyGroup()
  await launchSignedIn({ user: await addMember(group), location: `/groups/${group.id}` })

  await pressButton('More for Recipes.txt')

  await screen.findByRole('button', { name: 'Save to my drive' })
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
})

it('copies a file of the drive to a group', async () => {
  const { owner, group } = await createFamilyGroup()
  await storeFile(owner, 'Plan.txt')
  await launchSignedIn({ user: owner, location: '/drive' })

  await chooseFileAction('Plan.txt', 'Copy to a group')
  await pressButton('Family')

  await waitForServerFiles(owner, ['Plan.txt', 'Recipes.txt'], { groupId: group.id })
})

it('saves a file of a group to the drive of a member', async () => {
  const { group } = await createFamilyGroup()
  const member = await addMember(group)
  await launchSignedIn({ user: member, location: `/groups/${group.id}` })

  await chooseFileAction('Recipes.txt', 'Save to my drive')

  await waitForServerFiles(member, ['Recipes.txt'])
})

it('hides the files as soon as the member is removed', async () => {
  const { owner, group } = await createFamilyGroup()
  const member = await addMember(group)
  await launchSignedIn({ user: member, location: `/groups/${group.id}` })
  await waitUntilShown('Recipes.txt')

  await removeGroupMember({ client: owner.client, path: { id: group.id, userId: member.user.id } })

  await waitUntilShown('This group is no longer available')
  expect(screen.queryByText('Recipes.txt')).toBeNull()
})

it('lets the owner remove a member', async () => {
  const { owner, group } = await createFamilyGroup()
  await addMember(group)
  await launchSignedIn({ user: owner, location: `/groups/${group.id}/members` })

  await pressButton(/^Remove 139/)
  await pressButton('Remove')

  await waitForMemberCount(owner, group, 1)
})

it('returns to the list after the member leaves', async () => {
  const { group } = await createFamilyGroup()
  await launchSignedIn({ user: await addMember(group), location: '/drive?segment=groups' })
  await pressButton(/^Family/)
  await pressButton('Members')

  await pressButton('Leave group')
  await pressButton('Leave')

  await waitUntilShown('No groups yet')
})
