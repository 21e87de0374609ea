import { createSampleSummary, sampleFolders } from './sample-mails'
import {
  getDeleteAction,
  listFilingActions,
  listMoveTargets,
  planTriage,
  planUndo,
} from './triage-model'

const inboxMail = createSampleSummary({ id: 'a', read: false })
const archivedMail = createSampleSummary({ id: 'b', folder: 'archive' })

describe('planTriage', () => {
  it('leaves out the mails that the action does not change', () => {
    const { requests } = planTriage(
      [inboxMail, archivedMail],
      { action: 'markRead' },
      sampleFolders,
    )

    expect(requests).toEqual([{ action: 'markRead', mailIds: ['a'] }])
  })

  it('moves each mail to the folder of its own account', () => {
    const workTrash = {
      id: 'work-trash',
      accountId: 'work',
      role: 'trash',
      name: '',
      unreadCount: 0,
    } as const
    const workMail = createSampleSummary({ id: 'c', accountId: 'work' })

    const { changes } = planTriage([inboxMail, workMail], { action: 'trash' }, [
      ...sampleFolders,
      workTrash,
    ])

    expect(changes.map(({ after }) => after?.folderId)).toEqual(['trash', 'work-trash'])
  })

  it('splits a selection that exceeds the limit of one request', () => {
    const mails = Array.from({ length: 1001 }, (_, index) => ({ ...inboxMail, id: String(index) }))

    const { requests } = planTriage(mails, { action: 'archive' }, sampleFolders)

    expect(requests.map(({ mailIds }) => mailIds.length)).toEqual([1000, 1])
  })
})

describe('planUndo', () => {
  it('returns each mail to the folder that it came from', () => {
    const { changes } = planTriage([inboxMail, archivedMail], { action: 'trash' }, sampleFolders)

    expect(planUndo(changes, 'trash').requests).toEqual([
      { action: 'move', folderId: 'inbox', mailIds: ['a'] },
      { action: 'move', folderId: 'archive', mailIds: ['b'] },
    ])
  })

  it('marks as unread only the mails that were unread', () => {
    const { changes } = planTriage([inboxMail, archivedMail], { action: 'markRead' }, sampleFolders)

    expect(planUndo(changes, 'markRead').requests).toEqual([
      { action: 'markUnread', mailIds: ['a'] },
    ])
  })
})

it('deletes forever only when every mail is already in Trash', () => {
  const trashedMail = createSampleSummary({ folder: 'trash' })

  expect(getDeleteAction([trashedMail])).toBe('deleteForever')
  expect(getDeleteAction([trashedMail, inboxMail])).toBe('trash')
})

it.each([
  ['inbox', ['archive', 'move', 'spam']],
  ['sent', ['archive', 'move']],
  ['spam', ['notSpam', 'archive', 'move']],
  ['trash', ['restore', 'archive', 'move', 'spam']],
] as const)('offers the filing actions for mail in %s', (folder, expected) => {
  expect(listFilingActions([createSampleSummary({ folder })])).toEqual(expected)
})

it('offers no filing action for an unsent draft', () => {
  expect(listFilingActions([createSampleSummary({ folder: 'drafts', draft: true })])).toEqual([])
})

it('offers no move across accounts', () => {
  expect(listFilingActions([inboxMail, createSampleSummary({ accountId: 'work' })])).not.toContain(
    'move',
  )
})

it('omits Drafts and the current folder from the move targets', () => {
  const actual = listMoveTargets([inboxMail], sampleFolders).map(({ role }) => role)

  expect(actual).toEqual(['sent', 'trash', 'spam', 'archive'])
})
