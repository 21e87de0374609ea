/** With `limited`, the app sees only the items that the user selected. */
export type Access = 'granted' | 'limited' | 'denied'

export interface AccessControl {
  getAccess: () => Promise<Access>
  /** Shows the system's prompt. Resolves to null when only the system settings can give more access. */
  requestAccess: () => Promise<Access | null>
}
