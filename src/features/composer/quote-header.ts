import type { ComposeMode, Mail } from '@/api/generated'
import { i18n } from '@/i18n/i18n'

import { formatRecipient } from './recipients'

const maxQuoteHeaderLength = 20_000

/** Returns the text above a quote. Its date is absolute, because the recipient reads it later. */
export function formatQuoteHeader(original: Mail, mode: ComposeMode): string {
  const locale = i18n.language === 'zh' ? 'zh-CN' : 'en-GB'
  const date = new Date(original.receivedAt).toLocaleString(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  })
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
  return header.slice(0, maxQuoteHeaderLength)
}
