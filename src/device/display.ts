/** Each call returns a function that undoes it. */
export interface Display {
  /** Hides the app's picture in the app switcher. Android then blocks screenshots too. */
  hideFromAppSwitcher: () => () => void
  /** Stops the screen from turning off, which would send the app to the background. */
  keepAwake: () => () => void
}
