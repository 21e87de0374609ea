const DEFAULT_API_PORT = '8080'
const DEFAULT_CONTROL_PORT = '8082'

/** Returns the dev server's addresses on `host`. `npm run dev` sets the ports. */
export function getDevServerUrls(host: string): { apiUrl: string; controlUrl: string } {
  return {
    apiUrl:
      process.env.EXPO_PUBLIC_API_URL ??
      `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`,
    controlUrl: `http://${host}:${process.env.EXPO_PUBLIC_CONTROL_PORT ?? DEFAULT_CONTROL_PORT}`,
  }
}
