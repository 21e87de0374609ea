export interface Links {
  /** Rejects when no installed app accepts `url`. */
  openUrl: (url: string) => Promise<void>
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>
  /** Reports the URL that launched the app, then each later one. Returns a function that stops. */
  observeIncomingUrls: (listener: (url: string) => void) => () => void
}
