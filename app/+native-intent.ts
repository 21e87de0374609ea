/** expo-sharing opens the app with this host when another app shares files to it. */
const SHARE_URL_PATTERN = /^dialpost:\/\/expo-sharing\b/

export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_URL_PATTERN.test(path) ? '/drive?segment=backup' : path
}
