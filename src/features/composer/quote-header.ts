import type { ComposeMode, Mail } from '@/api/generated'
import { i18n } from '@/i18n/i18n'
import { getFormatters } from '@/lib/use-formatters'

import { formatRecipient } from './recipients'

const MAX_QUOTE_HEADER_LENGTH = 20_000

/** Returns the text above a quote. Its date is absolute, because the recipient reads it later. */
export function formatQuoteHeader(original: Mail, mode: ComposeMode): string {
  const date = getFormatters(i18n.language).formatAbsoluteTime(original.receivedAt)
  const sender = formatRecipient({ name: original.fromName, address: original.from })
  const recipients = [...original.to, ...original.cc].map(formatRecipient).join(', ')
  const header =
    mode === 'forward'
      ? i18n.t('composer:quote.forwardHeader', {
          sender,
          date,
          subject: original.subject,
          recipients,
        })
      : i18n.t('composer:quote.replyHeader', { sender, date })
  return header.slice(0, MAX_QUOTE_HEADER_LENGTH)
}
