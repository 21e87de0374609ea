export type BiometricKind = 'face' | 'fingerprint'

/** One secret that the system releases only after a biometric check. */
export interface BiometricStorage {
  /** Resolves to null when the device has no enrolled biometric that can protect a key. */
  getKind: () => Promise<BiometricKind | null>
  /**
   * Resolves to null when there is no secret, or a change of the enrolled biometrics invalidated
   * it. Rejects when the user cancels or fails the check.
   */
  readSecret: (prompt: string) => Promise<string | null>
  /** Android also shows `prompt` for a write, and rejects when the user cancels. */
  writeSecret: (secret: string, prompt: string) => Promise<void>
  deleteSecret: () => Promise<void>
}
