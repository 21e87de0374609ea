/** Validates the release app's server address, and returns it without a trailing slash. */
export function parseApiUrl(text: string | undefined): string {
  const apiUrl = text?.trim().replace(/\/+$/, '') ?? ''
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${text ?? ''}"`)
  }
  return apiUrl
}
