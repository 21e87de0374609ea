import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import { LinksView, type LinksViewProps } from './LinksView'
import { sampleLink } from './sample-links'

const props: LinksViewProps = {
  links: [
    sampleLink,
    {
      ...sampleLink,
      id: 'link-2',
      kind: 'file',
      title: 'Holiday video.mp4',
      expiresAt: getPastTime({ days: -5, hours: 3 }),
    },
    {
      ...sampleLink,
      id: 'link-3',
      title: '关于第一季度新品发布会场地、嘉宾名单和预算调整的最终确认（请在周三前回复）',
      expiresAt: getPastTime({ hours: -20 }),
    },
  ],
  state: { status: 'ready' },
  onOpen: noop,
  onBack: noop,
}

export const fixtures = defineFixtures(LinksView, {
  ready: props,
  empty: { ...props, links: [] },
  loading: { ...props, state: { status: 'loading' } },
  error: { ...props, state: { status: 'error' } },
  offline: { ...props, state: { status: 'offline' } },
})
