export interface Carrier {
  /** Resolves to a single-use proof of the SIM's number, or to null when the carrier offers none. */
  getVerificationToken: () => Promise<string | null>
}
