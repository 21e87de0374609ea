import { confirmAction } from '@/components/ui/dialogs'
import type { AccessControl } from '@/device/access'
import type { Links } from '@/device/links'
import { i18n } from '@/i18n/i18n'

/** Shows the system's prompt, or the system settings when it no longer prompts. */
export async function grantAccess(control: AccessControl, links: Links): Promise<void> {
  if ((await control.requestAccess()) === null) await links.openSettings()
}

/** Explains why a command needs more access, and offers the system settings. */
export async function offerSettings(links: Links, title: string, message: string): Promise<void> {
  const confirmLabel = i18n.t('grantAccess')
  if (await confirmAction({ title, message, confirmLabel })) await links.openSettings()
}
