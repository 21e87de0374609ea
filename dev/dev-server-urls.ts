const DEFAULT_API_PORT = '8080'
const DEFAULT_CONTROL_PORT = '8025'

/** The `localStorage` key with which a browser test points the preview at its own server. */
export const SERVER_URLS_KEY = 'devServerUrls'

export interface DevServerUrls {
  apiUrl: string
  controlUrl: string
}

/** Returns the dev server's addresses on `host`. `npm run dev` sets the ports. */
export function getDevServerUrls(host: string): DevServerUrls {
  return {
    apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`,
    controlUrl: `http://${host}:${process.env.EXPO_PUBLIC_CONTROL_PORT ?? DEFAULT_CONTROL_PORT}`,
  }
}
