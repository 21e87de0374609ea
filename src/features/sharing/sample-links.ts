import type { ShareLink } from '@/api/generated'
import { getPastTime } from '@/lib/fixtures'

export const sampleLink: ShareLink = {
  id: 'link-1',
  kind: 'mail',
  targetId: 'mail-1',
  title: 'Q1 launch plan, final draft',
  url: 'https://dialpost.example/s/K7Q2MZ4XWB5RJ3NPD6HTCVAF2E',
  expiresAt: getPastTime({ days: -7 }),
}
