import { type ChildProcess, spawn, spawnSync } from 'node:child_process'
import path from 'node:path'

import { waitForUrl } from './ports'

const MIN_NODE_VERSION = '20.19'
const SERVER_BINARY_PATH = path.resolve('.cache/dev-server')
// The first start also migrates and seeds the database.
const SERVER_START_TIMEOUT_MS = 600_000

const httpAddress = process.env.HTTP_ADDR ?? '127.0.0.1:8080'
const controlAddress = process.env.DEV_ADDR ?? '127.0.0.1:8025'
const children: ChildProcess[] = []

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

function getPort(address: string): string {
  return address.slice(address.lastIndexOf(':') + 1)
}

function checkNodeVersion(): void {
  const { node } = process.versions
  if (node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    exitWithMessage(`Node ${node} is too old: install Node ${MIN_NODE_VERSION} or newer.`)
  }
}

function buildServer(): void {
  console.log('Building the server...')
  const { error, status } = spawnSync('go', ['build', '-o', SERVER_BINARY_PATH, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  })
  if (error) exitWithMessage('Go was not found: install it from https://go.dev/dl.')
  if (status !== 0) process.exit(1)
}

function stopChildren(): void {
  children.forEach((child) => child.kill())
}

/** When any child exits, stops the others, and exits with the first child's status. */
function superviseChild(child: ChildProcess): void {
  children.push(child)
  child.on('exit', (status) => {
    process.exitCode ??= status ?? 0
    stopChildren()
    if (children.every(({ exitCode, signalCode }) => exitCode !== null || signalCode !== null)) {
      process.exit()
    }
  })
}

function startServer(): ChildProcess {
  return spawn(SERVER_BINARY_PATH, {
    cwd: 'server',
    env: { ...process.env, HTTP_ADDR: httpAddress, DEV_ADDR: controlAddress },
    stdio: ['ignore', 'inherit', 'inherit'],
  })
}

function startMetro(): ChildProcess {
  const commandArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)]
  return spawn('expo', commandArguments, {
    env: {
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: getPort(httpAddress),
      EXPO_PUBLIC_CONTROL_PORT: getPort(controlAddress),
    },
    stdio: 'inherit',
  })
}

async function main(): Promise<void> {
  checkNodeVersion()
  buildServer()
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren)
  superviseChild(startServer())
  await waitForUrl(`http://127.0.0.1:${getPort(httpAddress)}/readyz`, SERVER_START_TIMEOUT_MS)
  console.log(
    '\nOpen Metro’s address in a browser for the preview, and /gallery for the screens.\n',
  )
  superviseChild(startMetro())
}

void main()
