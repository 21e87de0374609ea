import { defineFixtures, getPastTime, noop } from '@/lib/fixtures'

import type { OutboxItem } from './outbox-model'
import { OutboxView, type OutboxViewProps } from './OutboxView'

function createItem(subject: string, fields: Partial<OutboxItem>): OutboxItem {
  return {
    id: subject,
    location: 'server',
    status: 'sending',
    subject,
    recipients: [
      { name: 'Lin Wei', address: 'lin.wei@harbour.example' },
      { name: '', address: 'maya@harbour.example' },
    ],
    createdAt: getPastTime({ minutes: 4 }),
    failures: [],
    mayBeDelivered: false,
    canEdit: true,
    ...fields,
  }
}

const address = 'maya@harbour.example'
const props: OutboxViewProps = {
  items: [],
  listState: { status: 'ready' },
  actions: { onRetry: noop, onEdit: noop, onDiscard: noop },
  onBack: noop,
}

export const fixtures = defineFixtures(OutboxView, {
  waiting: {
    ...props,
    items: [
      createItem('Budget figures', { status: 'offline' }),
      createItem('Photos from the weekend', { status: 'uploading' }),
      createItem('', { canEdit: false }),
      createItem('周五团建地点确认', {
        status: 'retrying',
        failures: [{ address, reason: 'unreachable', serverReply: '451 4.2.1 Try again later' }],
      }),
    ],
  },
  failed: {
    ...props,
    items: [
      createItem('Re: Contract renewal', {
        status: 'partlyFailed',
        failures: [{ address, reason: 'unknownRecipient', serverReply: '550 5.1.1 User unknown' }],
      }),
      createItem('Invitation to the spring launch event', {
        status: 'failed',
        refusalCode: 'dailySendLimit',
      }),
      createItem('Signed lease', {
        status: 'uncertain',
        failures: [{ address, reason: 'answerLost', serverReply: '' }],
      }),
    ],
  },
  empty: props,
  loading: { ...props, listState: { status: 'loading' } },
  error: { ...props, listState: { status: 'error' } },
})
