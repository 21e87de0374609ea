import { defineFixtures, noop } from '@/lib/fixtures'

import { type ConnectionValues, suggestValues } from './connection-model'
import { ConnectionFormView, type ConnectionFormViewProps } from './ConnectionFormView'
import { findPresetByDomain } from './provider-presets'
import { workAccount } from './sample-accounts'

function suggestProvider(domain: string): ConnectionValues {
  return suggestValues('yulan@post.example', findPresetByDomain(domain))
}

const props: ConnectionFormViewProps = {
  mode: 'add',
  initialValues: suggestValues('', undefined),
  onSubmit: noop,
  onCancelTest: noop,
  onDirtyChange: noop,
  onBack: noop,
}

const manualValues = { ...suggestValues(workAccount.address, undefined), password: 'example' }

export const fixtures = defineFixtures(ConnectionFormView, {
  empty: props,
  typing: { ...props, initialValues: suggestValues('yulan', undefined) },
  preset: { ...props, initialValues: suggestProvider('qq.com') },
  outlook: { ...props, initialValues: suggestProvider('outlook.com') },
  manual: { ...props, initialValues: manualValues },
  testing: { ...props, initialValues: manualValues, isTesting: true },
  passwordRefused: {
    ...props,
    initialValues: { ...suggestProvider('gmail.com'), password: 'example' },
    failure: { side: 'imap', reason: 'loginRefused' },
  },
  unreachable: {
    ...props,
    initialValues: manualValues,
    failure: { side: 'smtp', reason: 'timedOut' },
  },
  reenter: { ...props, mode: 'edit', initialValues: suggestProvider('163.com') },
})
