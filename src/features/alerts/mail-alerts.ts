import { getMailOptions } from '@/api/generated/@tanstack/react-query.gen'
import { subscribeToLiveEvents } from '@/api/live-events'
import { queryClient } from '@/api/query-client'
import type { PushMessage } from '@/device/push-gateway'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'

/**
 * Shows one notification for each new mail, whether the push or the WebSocket reports it first,
 * until the returned function is called.
 */
export function startMailAlerts({ notifications, push }: DeviceServices): () => void {
  const shownMailIds = new Set<string>()
  let isStopped = false

  async function showAlert({ mailId, sender, subject }: PushMessage): Promise<void> {
    if (shownMailIds.has(mailId)) return
    shownMailIds.add(mailId)
    if (!(await notifications.isPermitted()) || isStopped) return
    await notifications.show({
      id: mailId,
      title: sender || i18n.t('mail:unknownSender'),
      body: subject || i18n.t('mail:noSubject'),
    })
  }

  // An event carries no content. Loading the mail also lets a tap open it at once.
  async function showAlertForEvent(mailId: string): Promise<void> {
    const mail = await queryClient.fetchQuery(getMailOptions({ path: { id: mailId } }))
    if (mail.read) return
    await showAlert({ mailId, sender: mail.fromName || mail.from, subject: mail.subject })
  }

  // A failed alert is dropped: the mail is in the Inbox either way.
  const unsubscribeFromPush = push.onMessage((message) => {
    showAlert(message).catch(() => undefined)
  })
  const unsubscribeFromEvents = subscribeToLiveEvents(({ action, id }) => {
    if (action === 'received' && id) showAlertForEvent(id).catch(() => undefined)
  })
  return () => {
    isStopped = true
    unsubscribeFromPush()
    unsubscribeFromEvents()
  }
}
