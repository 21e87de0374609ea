import type { User } from '@/api/generated'
import { StorageUsageView } from '@/features/drive/StorageUsageView'
import { i18n } from '@/i18n/i18n'
import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { MeView, type MeViewProps } from './MeView'

const GB = 1024 ** 3

const user: User = {
  id: 'user',
  phone: '+8613800138000',
  homeAddress: '13800138000@dialpost.example',
  isCarrierCustomer: true,
  aiBeta: 'none',
  storageUsedBytes: 12.4 * GB,
  storageQuotaBytes: 20 * GB,
  smsAlert: true,
  pushAlert: true,
  createdAt: getPastTime({ days: 400 }),
}

const usage = {
  quotaBytes: user.storageQuotaBytes,
  usedBytes: user.storageUsedBytes,
  driveBytes: 8.8 * GB,
  mailBytes: 2.4 * GB,
  notesBytes: 0.9 * GB,
  vaultBytes: 0.3 * GB,
}

const props: MeViewProps = {
  user,
  displayName: 'Yu Lan',
  storageUsage: <StorageUsageView usage={usage} />,
  accountCount: 2,
  deviceCount: 3,
  language: 'system',
  appearance: 'system',
  unreadAnswerCount: 0,
  isJoiningBeta: false,
  onCopyAddress: noop,
  onJoinBeta: noop,
  onOpenChat: noop,
  onSelect: noop,
  onSignOut: noop,
}

export const fixtures = defineFixtures(
  MeView,
  {
    profile: props,
    betaPending: { ...props, displayName: '', user: { ...user, aiBeta: 'pending' } },
    betaActive: {
      ...props,
      displayName: '欧阳兰（海港设计事务所 品牌与市场部 华东区）',
      user: { ...user, aiBeta: 'active' },
    },
    notices: {
      ...props,
      unreadAnswerCount: 2,
      signInNotice: i18n.t('devices:newSignIn', { count: 1, name: 'iPad Air' }),
    },
    loading: { ...props, user: undefined, accountCount: undefined, deviceCount: undefined },
  },
  { tab: 'me' },
)
