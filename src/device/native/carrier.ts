import type { Carrier } from '../carrier'

/** Number verification needs the carrier's own SDK. Without one, sign-in sends an SMS code. */
export const nativeCarrier: Carrier = {
  getVerificationToken: () => Promise.resolve(null),
}
