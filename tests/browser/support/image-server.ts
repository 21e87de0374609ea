import { once } from 'node:events'
import { createReadStream } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

/**
 * Serves the app's icon, 1024 pixels wide, and counts the requests. `page.route` cannot do this: a
 * sandboxed frame runs in its own process, and may send a request before Playwright attaches to it.
 */
export async function startImageServer() {
  let requestCount = 0
  const server = createServer((_request, response) => {
    requestCount += 1
    response.writeHead(200, { 'Content-Type': 'image/png', Connection: 'close' })
    createReadStream('assets/icon.png').pipe(response)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/banner.png`,
    getRequestCount: () => requestCount,
    stop: () => void server.close(),
  }
}

export type ImageServer = Awaited<ReturnType<typeof startImageServer>>
