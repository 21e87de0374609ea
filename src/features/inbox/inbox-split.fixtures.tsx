import MailOpen from 'lucide-react-native/icons/mail-open'

import { SplitView } from '@/components/ui/split-view'
import { EmptyState } from '@/components/ui/states'
import { readerProps } from '@/features/reader/reader.fixtures'
import { ReaderView } from '@/features/reader/ReaderView'
import { defineFixtures } from '@/lib/fixtures'

import { inboxProps } from './inbox.fixtures'
import { InboxView } from './InboxView'

const placeholder = <EmptyState icon={MailOpen} title="Choose a mail to read" />

export const fixtures = defineFixtures(
  SplitView,
  {
    open: {
      list: <InboxView {...inboxProps} openMailId="mail-0" />,
      detail: <ReaderView {...readerProps} onBack={undefined} />,
      placeholder,
    },
    nothingOpen: { list: <InboxView {...inboxProps} />, detail: undefined, placeholder },
  },
  { tab: 'mail' },
)
