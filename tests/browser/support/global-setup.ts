import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { promisify } from 'node:util'

import sirv from 'sirv'

import { buildDevServer } from '../../support/server-process'

async function exportPreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  })
}

/** Builds the dev server, and serves an export of the preview unless `PREVIEW_URL` names a running one. */
export default async function setUpBrowserTests() {
  if (process.env.PREVIEW_URL) return buildDevServer()
  await Promise.all([buildDevServer(), exportPreview()])
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return () => void server.close()
}
