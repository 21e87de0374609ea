import type { ComponentProps, ReactElement } from 'react'

import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { i18n } from '@/i18n/i18n'
import { defineFixtures } from '@/lib/fixtures'

import { StorageUsageView } from './StorageUsageView'

const GB = 1024 ** 3

function UsageCard(props: ComponentProps<typeof StorageUsageView>): ReactElement {
  return (
    <Screen title={i18n.t('tabs.me')} isScrollable>
      <Card isPadded>
        <StorageUsageView {...props} />
      </Card>
    </Screen>
  )
}

const usage = {
  quotaBytes: 20 * GB,
  usedBytes: 12.4 * GB,
  driveBytes: 8.5 * GB,
  mailBytes: 2.4 * GB,
  notesBytes: 1.1 * GB,
  vaultBytes: 0.4 * GB,
}

export const fixtures = defineFixtures(UsageCard, {
  used: { usage },
  full: { usage: { ...usage, usedBytes: 20 * GB, driveBytes: 16.1 * GB } },
  loading: {},
})
