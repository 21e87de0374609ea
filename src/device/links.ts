export interface Links {
  /** Rejects when no installed app accepts `url`. */
  openUrl: (url: string) => Promise<void>
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>
}
