import type { Account } from '@/api/generated'
import { sampleAccount } from '@/features/mail/sample-mails'
import { getPastTime } from '@/lib/fixtures'

export const workAccount: Account = {
  id: 'work',
  kind: 'imap',
  address: 'yu.lan@harbour.example',
  displayName: 'Yu Lan',
  signature: 'Yu Lan\nProduct lead, Harbour',
  status: 'ok',
  unreadCount: 12,
  lastSyncAt: getPastTime({ minutes: 1 }),
}

export const refusedAccount: Account = {
  ...workAccount,
  id: 'personal',
  address: 'yulan@post.example',
  status: 'authFailed',
}

export const unreachableAccount: Account = {
  ...workAccount,
  id: 'alumni',
  address: 'lan.yu.class-of-2014@alumni.westlake-university.example',
  status: 'unreachable',
  unreadCount: 1280,
}

export const sampleAccounts = [sampleAccount, workAccount, refusedAccount]
