import { type DevServerUrls, getDevServerUrls, SERVER_URLS_KEY } from '../dev-server-urls'

const storedUrls = localStorage.getItem(SERVER_URLS_KEY)

export const serverUrls: DevServerUrls = storedUrls
  ? JSON.parse(storedUrls)
  : getDevServerUrls(location.hostname)
