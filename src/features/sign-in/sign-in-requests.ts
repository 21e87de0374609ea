import { ApiError } from '@/api/api-error'
import { sendCode, type SignIn, verifyCarrierToken } from '@/api/generated'
import { showToast } from '@/components/ui/toast-store'
import type { DeviceServices } from '@/device/services'
import { i18n } from '@/i18n/i18n'
import { startSession } from '@/session/session-lifecycle'

const NOTICE_DURATION_MS = 15_000

export interface SentCode {
  phone: string
  /** The epoch milliseconds from which another code may be requested. */
  resendAt: number
}

export function getTimeAfter(seconds: number): number {
  return Date.now() + seconds * 1000
}

export async function completeSignIn(services: DeviceServices, signIn: SignIn): Promise<void> {
  await startSession(services, signIn)
  services.haptics.play('success')
  if (signIn.previousAccountDetached) {
    showToast({ message: i18n.t('signIn:newMailbox'), durationMs: NOTICE_DURATION_MS })
  }
}

/** Resolves to null when the carrier cannot confirm the SIM, or when the SIM is not `phone`. */
export async function verifySim(
  { carrier, deviceName }: DeviceServices,
  phone: string | null,
): Promise<SignIn | null> {
  const token = await carrier.getVerificationToken().catch(() => null)
  if (!token) return null
  try {
    const body = { token, deviceName, phone: phone ?? undefined }
    return (await verifyCarrierToken({ body })).data
  } catch (error) {
    if (error instanceof ApiError && error.status !== 0) return null
    throw error
  }
}

/** A code that was sent within the resend interval is still valid, so it counts as sent. */
export async function requestCode(phone: string): Promise<SentCode> {
  try {
    const { data } = await sendCode({ body: { phone } })
    return { phone, resendAt: getTimeAfter(data.resendAfterSeconds) }
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'resendTooSoon') throw error
    return { phone, resendAt: getTimeAfter(error.retryAfterSeconds ?? 0) }
  }
}
